import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="eyebrow" color="textMuted">
      {title}
    </AppText>
  );
}

interface ListGroupProps {
  title?: string;
  /** Muted text under the card. */
  footnote?: string;
  role?: 'radiogroup';
}

/** A card of `ListRow`s. */
export function ListGroup({
  title,
  footnote,
  role,
  children,
}: PropsWithChildren<ListGroupProps>): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionHeading title={title} />}
      <Card style={styles.card}>
        <View style={styles.clip}>
          <View role={role} aria-label={role && title} style={styles.rows}>
            {children}
          </View>
        </View>
      </Card>
      {footnote !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { padding: 0 },
  // Clipping on the card itself would remove its shadow on iOS.
  clip: { overflow: 'hidden', borderRadius: RADII.card - 1 },
  // Every row has a top border; this offset clips that of the first row.
  rows: { marginTop: -1 },
});
