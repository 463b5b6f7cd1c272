import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SkeletonRow } from '../../components/common/SkeletonRow';
import { Text } from '../../components/common/Text';
import { BlockedPersonRow } from '../../components/safety/BlockedPersonRow';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useResource } from '../../hooks/useResource';
import { blockListResource } from '../../redux/api/users';

export function BlockedPeopleScreen() {
  const { t } = useTranslation('safety');
  const blockList = useResource(blockListResource, useCurrentUser().id);
  const people = blockList.data === null ? [] : blockList.data?.blocked_people;
  return (
    <Screen title={t('blocked.title')} scroll={false} syncedAtMs={blockList.syncedAtMs}>
      <PagedList
        list={{ ...blockList, data: people }}
        gap="sm"
        getKey={(person) => person.id}
        header={people?.length ? <Text tone="secondary">{t('blocked.intro')}</Text> : null}
        skeleton={<SkeletonRow />}
        renderItem={(person) => <BlockedPersonRow person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
