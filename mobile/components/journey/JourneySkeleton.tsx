import { size, space } from '../../lib/theme';
import { Bone, Card, Row, Skeleton } from '../ui';

export function JourneySkeleton({ rows }: { rows: number }) {
  return (
    <Skeleton rows={rows}>
      <Card>
        <Row spread>
          <Bone width="50%" height={space.lg} />
          <Bone width={size.control} height={space.lg} />
        </Row>
        <Bone width="40%" />
        <Row spread>
          <Bone width="30%" height={space.xl} />
          <Bone width={space.xl} height={space.xl} />
        </Row>
      </Card>
    </Skeleton>
  );
}
