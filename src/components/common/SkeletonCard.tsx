import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonRow } from './SkeletonRow';

/** Placeholder for a card with a title, an amount and a person. */
export function SkeletonCard() {
  return (
    <Card variant="quiet">
      <Row justify="space-between">
        <Skeleton width="45%" height={18} />
        <Skeleton width="22%" height={18} />
      </Row>
      <Skeleton width="60%" />
      <SkeletonRow />
    </Card>
  );
}
