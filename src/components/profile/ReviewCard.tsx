import { MAX_STARS, type Rating } from '@ayari/domain/ratings/documents';
import { getLocalDate } from '@ayari/domain/time/zonedTime';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';

export function ReviewCard({ rating }: { rating: Rating }) {
  const { t } = useTranslation(['profile', 'common']);
  const { formatMonth } = useFormatters();
  const authorName = rating.from_name ?? t('public.formerMember');
  const month = formatMonth(getLocalDate(rating.created_at, 'UTC'));
  return (
    <Card variant="quiet" gap="sm">
      <Row>
        <Avatar name={authorName} icon={rating.from_name ? undefined : 'account'} size={36} />
        <Stack fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {authorName}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(`public.contexts.${rating.context_type}`)} · {month}
          </Text>
        </Stack>
      </Row>
      <Row accessible role="img" aria-label={t('common:stars', { count: rating.stars })} gap="xxs">
        {Array.from({ length: MAX_STARS }, (_, index) => (
          <Icon
            key={index}
            name={index < rating.stars ? 'star' : 'star-outline'}
            tone="accent"
            size={16}
          />
        ))}
      </Row>
      {rating.comment ? <Text>{rating.comment}</Text> : null}
    </Card>
  );
}
