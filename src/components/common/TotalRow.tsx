import { useTranslation } from 'react-i18next';
import { DetailRow } from './DetailRow';
import { Divider } from './Divider';
import { Stack } from './Stack';

/** The gold last line of a price breakdown, with a divider above it. */
export function TotalRow({ label, value }: { label?: string; value: string }) {
  const { t } = useTranslation('common');
  return (
    <Stack>
      <Divider />
      <DetailRow emphasized label={label ?? t('total')} value={value} tone="accent" />
    </Stack>
  );
}
