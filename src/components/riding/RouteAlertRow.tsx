import type { RouteAlert } from '@ayari/domain/alerts/documents';
import { toSearchCriteria } from '@ayari/domain/alerts/matching';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchLabels } from '../../hooks/riding/useSearchLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommand } from '../../hooks/useCommand';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useToast } from '../../hooks/useToast';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { RowLabel } from '../common/RowLabel';
import { Touchable } from '../common/Touchable';

export function RouteAlertRow({ alert }: { alert: RouteAlert }) {
  const { t } = useTranslation('rides');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showFailure = useFailureToast();
  const command = useCommand('removeRouteAlert');
  const criteria = toSearchCriteria(alert);
  const { route, day, filters } = useSearchLabels(criteria);

  async function removeAlert() {
    const result = await command.run({ alert_id: alert.id });
    if (result.ok) showToast({ message: t('alerts.removed') });
    else showFailure(result.failure);
  }

  return (
    <Card padding="md">
      <Row gap="xs">
        <Touchable style={styles.link} onPress={() => navigation.navigate('RideResults', criteria)}>
          <RowLabel icon="bell-ring-outline" label={route} description={`${day} · ${filters}`} />
        </Touchable>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          tone="secondary"
          label={t('alerts.remove', { route, day })}
          disabled={command.isRunning}
          onPress={removeAlert}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row' },
});
