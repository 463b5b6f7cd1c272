import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';

/** A card of rows with a divider between each pair. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title ? (
        <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card variant="quiet" gap="none" padding="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: spacing.xs },
  card: { paddingHorizontal: spacing.lg },
});
