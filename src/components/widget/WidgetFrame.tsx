import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, SHADOWS, SPACING } from '@/theme';

/** WidgetKit's sizes on a 390-point iPhone. Both widgets are as high as the small one is wide. */
export const SMALL_WIDGET_WIDTH = 158;
export const MEDIUM_WIDGET_WIDTH = 338;
export const WIDGET_PADDING = SPACING.md;

interface WidgetFrameProps {
  label: string;
  width: number;
}

/** The background of a preview. Screen readers present it as one image. */
export function WidgetFrame({ label, width, children }: PropsWithChildren<WidgetFrameProps>): ReactElement {
  return (
    <View accessible role="img" aria-label={label} style={[useStyles().frame, { width }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    height: SMALL_WIDGET_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    padding: WIDGET_PADDING,
    borderRadius: 22,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
