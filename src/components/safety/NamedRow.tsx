import type { ReactNode } from 'react';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { RowLabel } from '../common/RowLabel';

interface NamedRowProps {
  name: string;
  description?: string;
  action: ReactNode;
}

/** A person who is known by name only, with one action. */
export function NamedRow({ name, description, action }: NamedRowProps) {
  return (
    <Card variant="quiet" padding="md">
      <Row>
        <Avatar name={name} size={40} />
        <RowLabel label={name} description={description} />
        {action}
      </Row>
    </Card>
  );
}
