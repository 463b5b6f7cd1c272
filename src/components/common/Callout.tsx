import { StyleSheet } from 'react-native';
import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface CalloutProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

// The other tones are static notes, which would interrupt a screen reader on every screen.
const ANNOUNCED_TONES: readonly Tone[] = ['danger', 'warning', 'success'];

export function Callout({ message, title, tone = 'info', icon, action }: CalloutProps) {
  useAnnouncement(ANNOUNCED_TONES.includes(tone) ? message : null);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      gap="sm"
      style={[styles.callout, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} size={18} />
      <Stack fill gap="xxs" align="flex-start">
        {title ? (
          <Text variant="captionStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption">{message}</Text>
        {action && <Button compact variant="secondary" style={styles.action} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderRadius: radii.input },
  action: { marginTop: spacing.sm },
});
