import type { SearchCriteria } from '@ayari/domain/search/criteria';
import { useTranslation } from 'react-i18next';
import { useSearchAlert } from '../../hooks/riding/useRouteAlerts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Callout } from '../common/Callout';
import { CommandButton } from '../common/CommandButton';

/** Creates an alert for `criteria`, or says that one exists. */
export function RouteAlertButton({ criteria }: { criteria: SearchCriteria }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const { command, isActive, createAlert } = useSearchAlert(criteria);
  if (isActive) {
    return (
      <Callout
        tone="success"
        icon="bell-check-outline"
        title={t('alerts.activeTitle')}
        message={t('alerts.activeMessage')}
        action={{ label: t('alerts.manage'), onPress: () => navigation.navigate('RouteAlerts') }}
      />
    );
  }
  return (
    <CommandButton
      command={command}
      icon="bell-plus-outline"
      label={t('alerts.create')}
      onPress={createAlert}
    />
  );
}
