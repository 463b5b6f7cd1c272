import { useTranslation } from 'react-i18next';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { useAnnouncement } from '../common/useAnnouncement';

/** Shows and announces how many rides match. `isPartial` means that more pages exist. */
export function ResultCount({ count, isPartial }: { count: number; isPartial: boolean }) {
  const { t } = useTranslation('rides');
  const emptyText = t(isPartial ? 'results.noEarlyMatch' : 'results.emptyTitle');
  const countText = t(isPartial ? 'results.partialCount' : 'results.count', { count });
  useAnnouncement(count === 0 ? emptyText : countText);

  if (count === 0) return isPartial ? <Callout message={emptyText} /> : null;
  return (
    <Text role="status" variant="overline" tone="muted">
      {countText}
    </Text>
  );
}
