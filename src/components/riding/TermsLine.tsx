import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { Text } from '../common/Text';

export function TermsLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} tone="muted" size={18} />
      <Text variant="caption" tone="secondary">
        {text}
      </Text>
    </Row>
  );
}
