import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonRow } from '../common/SkeletonRow';
import { CAR_CARD_PHOTO_HEIGHT } from './CarCard';

export function CarSkeleton() {
  return (
    <Card>
      <Skeleton height={CAR_CARD_PHOTO_HEIGHT} radius="input" />
      <Skeleton width="60%" />
      <Skeleton width="85%" />
      <SkeletonRow />
    </Card>
  );
}
