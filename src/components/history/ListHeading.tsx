import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/ListGroup';
import { SPACING } from '@/theme';

interface ListHeadingProps extends ViewProps {
  title: string;
  /** Muted text at the trailing edge. */
  caption?: string;
}

export function ListHeading({ title, caption, style, ...viewProps }: ListHeadingProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.heading, style]}>
      <SectionHeading title={title} />
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.sm,
  },
});
