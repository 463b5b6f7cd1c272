import type { ReactNode } from 'react';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function Section({ title, icon, action, children }: SectionProps) {
  return (
    <Stack>
      <Row>
        <Row fill gap="sm">
          {icon && <Icon name={icon} tone="accent" />}
          <Text role="heading" aria-level={2} variant="section">
            {title}
          </Text>
        </Row>
        {action && <Button compact variant="text" {...action} />}
      </Row>
      {children}
    </Stack>
  );
}
