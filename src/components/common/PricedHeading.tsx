import { Column } from './Column';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface PricedHeadingProps {
  variant: 'subtitle' | 'section' | 'heading';
  title: string;
  subtitle: string;
  /** A formatted amount, and what it buys. */
  price?: string;
  priceNote?: string;
}

/** A title with its price in gold at the right. With large text the price moves below it. */
export function PricedHeading({ variant, title, subtitle, price, priceNote }: PricedHeadingProps) {
  return (
    <Row wrap align="flex-start" justify="flex-end" gap="sm">
      <Column>
        <Text variant={variant}>{title}</Text>
        <Text variant="caption" tone="secondary">
          {subtitle}
        </Text>
      </Column>
      {price ? (
        <Stack gap="none" align="flex-end">
          <Text variant={variant} tone="accent">
            {price}
          </Text>
          <Text variant="caption" tone="secondary">
            {priceNote}
          </Text>
        </Stack>
      ) : null}
    </Row>
  );
}
