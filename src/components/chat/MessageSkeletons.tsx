import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';

const BUBBLE_WIDTHS = [180, 220, 140, 200];

export function MessageSkeletons() {
  return BUBBLE_WIDTHS.map((width, index) => (
    <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
      <Skeleton width={width} height={44} radius="card" />
    </Row>
  ));
}
