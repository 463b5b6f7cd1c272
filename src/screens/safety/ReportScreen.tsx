import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ReportForm } from '../../components/safety/ReportForm';
import type { ScreenProps } from '../../types/navigation';

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { t } = useTranslation(['safety', 'common']);
  const [isSent, setIsSent] = useState(false);
  if (!isSent) return <ReportForm subject={route.params} onSent={() => setIsSent(true)} />;
  return (
    <Screen
      header="none"
      footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="shield-check-outline"
        tone="success"
        title={t('report.sentTitle')}
        message={t('report.sentMessage')}
      />
    </Screen>
  );
}
