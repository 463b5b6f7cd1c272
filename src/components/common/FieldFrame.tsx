import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Translated message. It replaces `hint`. */
  error?: string | null;
  /** Keeps `label` as the accessible name without displaying it. */
  hideLabel?: boolean;
}

interface FieldFrameProps extends FieldProps {
  /** Rendered at the end of the label row. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  hideLabel,
  labelAccessory,
  children,
}: FieldFrameProps) {
  useAnnouncement(error);
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Row justify="space-between">
          <Text variant="captionStrong">{label}</Text>
          {labelAccessory}
        </Row>
      )}
      {children}
      {error ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={17} tone="danger" />
          <Text role="alert" variant="caption" tone="danger">
            {error}
          </Text>
        </Row>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
