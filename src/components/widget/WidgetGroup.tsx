import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

/** The Settings screen's link to the Widget screen. */
export function WidgetGroup(): ReactElement {
  return (
    <ListGroup title="Widget">
      <ListRow
        icon="layoutGrid"
        label="Home screen widget"
        description="Choose its project and see how to add it"
        onPress={() => router.navigate('/settings/widget')}
      />
    </ListGroup>
  );
}
