import { useIsTallWindow } from '../../hooks/accounts/useIsTallWindow';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({ icon, title, message }: StepHeadingProps) {
  const isTall = useIsTallWindow();
  return (
    <Stack gap="sm">
      {isTall && <IconTile icon={icon} size={48} />}
      <Text role="heading" aria-level={2} variant={isTall ? 'title' : 'heading'}>
        {title}
      </Text>
      <Text tone="secondary">{message}</Text>
    </Stack>
  );
}
