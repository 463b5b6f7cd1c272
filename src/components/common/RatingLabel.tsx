import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface RatingLabelProps {
  average: number | null;
  count: number;
}

export function RatingLabel({ average, count }: RatingLabelProps) {
  const { t } = useTranslation('common');
  if (count === 0 || average === null) {
    return (
      <Row gap="xs">
        <Icon name="star-outline" tone="secondary" size={15} />
        <Text variant="caption" tone="secondary">
          {t('rating.none')}
        </Text>
      </Row>
    );
  }

  const averageText = average.toFixed(1).replace('.', t('decimalSeparator'));
  return (
    <Row
      accessible
      wrap
      style={{ flexShrink: 1 }}
      role="img"
      aria-label={t('rating.summary', { average: averageText, count })}
      gap="xs"
    >
      <Icon name="star" tone="accent" size={15} />
      <Text variant="captionStrong">{averageText}</Text>
      <Text variant="caption" tone="secondary">
        ({count})
      </Text>
    </Row>
  );
}
