import { getLocalDate, getLocalTime } from '@ayari/domain/time/zonedTime';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonRow } from '../../components/common/SkeletonRow';
import { NoticeCard } from '../../components/notices/NoticeCard';
import { useInbox } from '../../hooks/notices/useInbox';
import { useOpenNotice } from '../../hooks/notices/useOpenNotice';
import { useFormatters } from '../../hooks/useFormatters';
import { useHomeTimeZone } from '../../hooks/wallet/useHomeTimeZone';
import type { ScreenProps } from '../../types/navigation';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation('notices');
  const { formatRelativeDay } = useFormatters();
  const timeZone = useHomeTimeZone();
  const { notices, newIds } = useInbox();
  const openNotice = useOpenNotice();
  return (
    <Screen title={t('title')} scroll={false} syncedAtMs={notices.syncedAtMs}>
      <PagedList
        list={notices}
        gap="sm"
        getKey={(notice) => notice.id}
        getSectionTitle={(notice) =>
          formatRelativeDay(getLocalDate(notice.created_at, timeZone), timeZone)
        }
        skeleton={<SkeletonRow />}
        renderItem={(notice) => (
          <NoticeCard
            notice={notice}
            time={getLocalTime(notice.created_at, timeZone)}
            isNew={newIds.includes(notice.id)}
            onPress={() => openNotice(notice.target, notice.params)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('findRide'), onPress: () => navigation.navigate('FindRide') }}
          />
        }
      />
    </Screen>
  );
}
