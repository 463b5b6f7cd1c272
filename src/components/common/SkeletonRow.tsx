import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

/** Placeholder for an avatar beside two lines of text. */
export function SkeletonRow() {
  return (
    <Row>
      <Skeleton width={44} height={44} radius="pill" />
      <Stack fill gap="sm">
        <Skeleton width="55%" />
        <Skeleton width="80%" height={10} />
      </Stack>
    </Row>
  );
}
