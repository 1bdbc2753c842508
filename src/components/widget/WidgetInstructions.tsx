import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/ListGroup';
import { createStylesHook, RADII, SPACING } from '@/theme';

const INSTRUCTIONS = Platform.select({
  ios: {
    steps: [
      'Touch and hold an empty spot on your Home Screen.',
      'Tap Edit, then Add Widget. On iOS 17, tap +.',
      'Search for Inkpace, pick a size and tap Add Widget.',
    ],
    footnote: "There's a round widget for your Lock Screen too. Widgets need iOS 17 or later.",
  },
  default: {
    steps: [
      'Touch and hold an empty spot on your home screen.',
      'Tap Widgets and find Inkpace.',
      'Drag Writing progress onto your home screen.',
    ],
    footnote: 'For the small size, touch and hold the widget and make it narrower.',
  },
});

export function WidgetInstructions(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeading title="How to add it" />
      <Card style={styles.steps}>
        {INSTRUCTIONS.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="captionStrong" color="accentText" isTabular>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>{step}</AppText>
          </View>
        ))}
      </Card>
      <AppText variant="secondary" color="textMuted">
        {INSTRUCTIONS.footnote}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: SPACING.sm },
  steps: { gap: SPACING.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepNumber: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
  stepText: { flex: 1 },
}));
