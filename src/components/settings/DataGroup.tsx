import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';

export function DataGroup(): ReactElement {
  return <ListGroup title="Your data"></ListGroup>;
}
