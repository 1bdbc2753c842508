import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useServices } from '@/hooks/use-app';
import { usePressSpring } from '@/hooks/use-press-spring';
import type { HapticKind } from '@/services/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const DISABLED_OPACITY = 0.4;

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SpringPressable({
  onPress,
  haptic = 'press',
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const { haptics } = useServices();
  const { animatedStyle, onPressIn, onPressOut } = usePressSpring(
    pressableProps.disabled ? DISABLED_OPACITY : 1,
  );
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, animatedStyle]}
      onPressIn={onPressIn}
      onPressOut={onPressOut}
      onPress={() => {
        haptics.play(haptic);
        onPress();
      }}
    />
  );
}
