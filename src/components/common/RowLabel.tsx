import type { Tone } from '../../constants/theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface RowLabelProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

/** The icon, label and description that begin a menu, switch, checkbox or stepper row. */
export function RowLabel({ label, description, icon, tone }: RowLabelProps) {
  return (
    <Row fill>
      {icon && <IconTile icon={icon} tone={tone} size={36} />}
      <Stack fill gap="none">
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'primary'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}
