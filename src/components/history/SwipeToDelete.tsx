import { useEffect, useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { createStylesHook } from '@/theme';

const ACTION_WIDTH = 76;
const DRAG_ACTIVATION_DISTANCE = 10;
/** The fraction of the window's width past which releasing a swipe deletes without a tap. */
const FULL_SWIPE_RATIO = 0.55;

interface SwipeToDeleteProps {
  /** Changes when the list recycles this row for another item. */
  itemId: string;
  /** A change to false closes the row. */
  isOpen: boolean;
  onOpen: () => void;
  onDelete: () => void;
}

/** A short swipe to the left reveals a Delete button, and a long one deletes. */
export function SwipeToDelete({
  itemId,
  isOpen,
  onOpen,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const styles = useStyles();
  const fullSwipeDistance = useWindowDimensions().width * FULL_SWIPE_RATIO;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null);
  // The button is mounted only while it is visible, which keeps it from screen readers.
  const isActionVisible = swipedItemId === itemId;
  const isRecycled = swipedItemId !== null && !isActionVisible;
  const shouldClose = isRecycled || (isActionVisible && !isOpen);

  useEffect(() => {
    // `reset` skips the animation, but only `close` disables the tap gesture that blocks presses on an open row.
    if (isRecycled) swipeableRef.current?.reset();
    if (shouldClose) swipeableRef.current?.close();
  }, [isRecycled, shouldClose]);

  const fullSwipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-DRAG_ACTIVATION_DISTANCE)
        .onEnd(({ translationX }, isReleased) => {
          if (isReleased && translationX < -fullSwipeDistance) onDelete();
        }),
    [fullSwipeDistance, onDelete],
  );

  return (
    <GestureDetector gesture={fullSwipeGesture} touchAction="pan-y">
      <View collapsable={false} style={isActionVisible && styles.actionBackground}>
        <Swipeable
          ref={swipeableRef}
          simultaneousWithExternalGesture={fullSwipeGesture}
          onSwipeableOpenStartDrag={() => {
            setSwipedItemId(itemId);
            onOpen();
          }}
          onSwipeableClose={() => setSwipedItemId(null)}
          renderRightActions={() => (
            <View style={styles.action}>
              {isActionVisible && (
                <Pressable
                  // This Pressable passes its props straight to a native view, which ignores `aria-label`.
                  accessibilityRole="button"
                  accessibilityLabel="Delete log"
                  onPress={onDelete}
                  style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
                >
                  <Icon name="trash" color="onDanger" />
                </Pressable>
              )}
            </View>
          )}
        >
          {children}
        </Swipeable>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  actionBackground: { backgroundColor: colors.danger },
  action: { width: ACTION_WIDTH },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pressedButton: { opacity: 0.6 },
}));
