import type { ReactNode } from 'react';
import { tones, type Tone } from '../../constants/theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Row } from './Row';
import { RowIcon } from './RowIcon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StatusCardProps {
  icon: IconName;
  tone: Tone;
  /** The status in words. */
  title: string;
  /** What the status means for this user, or what happens next. */
  message?: string;
  children?: ReactNode;
}

export function StatusCard({ icon, tone, title, message, children }: StatusCardProps) {
  useAnnouncement(title);
  return (
    <Card variant="quiet" style={{ borderColor: tones[tone].border }}>
      <Row role="status" align={message ? 'flex-start' : 'center'}>
        <RowIcon icon={icon} tone={tone} size={44} />
        <Stack fill gap="xxs">
          <Text variant="section" tone={tone === 'neutral' ? 'primary' : tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
