import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

export function ListGroup({ children, style }) {
  const rows = Children.toArray(children);

  if (rows.length === 0) {
    return null;
  }
  return (
    <Card padding={null} gap={null} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
