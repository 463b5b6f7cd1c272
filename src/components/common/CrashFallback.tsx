import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { PageLayout } from './PageLayout';
import { useAnnouncement } from './useAnnouncement';

export function CrashFallback({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation('common');
  useAnnouncement(t('crash.title'));
  return (
    <PageLayout header={null}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onReset }}
      />
    </PageLayout>
  );
}
