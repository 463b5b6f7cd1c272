import { useTranslation } from 'react-i18next';
import type { SearchForm } from '../../hooks/riding/useSearchForm';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { FormField } from '../forms/FormField';
import { RouteTownRow } from './RouteTownRow';

export function RouteFields({ form }: { form: SearchForm }) {
  const { t } = useTranslation('rides');
  return (
    <Card>
      <Row>
        <Stack fill gap="sm">
          <FormField
            control={form.control}
            name="fromTownId"
            render={(field) => (
              <RouteTownRow
                {...field}
                label={t('find.from')}
                marker={<Icon name="circle" tone="success" size={14} />}
                onChange={form.setFromTown}
              />
            )}
          />
          <Divider />
          <FormField
            control={form.control}
            name="toTownId"
            render={(field) => (
              <RouteTownRow
                {...field}
                label={t('find.to')}
                marker={<Icon name="map-marker" tone="danger" />}
                onChange={form.setToTown}
              />
            )}
          />
        </Stack>
        <IconButton icon="swap-vertical" label={t('find.swap')} onPress={form.swapTowns} />
      </Row>
    </Card>
  );
}
