import { useMemo, useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { findBucketIndex } from '@/domain/charts/buckets';
import type { ChartModel } from '@/domain/charts/chart-model';
import { clampNumber } from '@/domain/number-range';

/** A touch that moves this far horizontally reads out; one that first moves this far vertically scrolls. */
const DRAG_DISTANCE = 8;
const MAX_TAP_DURATION_MS = 5_000;

interface BucketSelection {
  selectedIndex: number | null;
  gesture: ComposedGesture;
  handleAccessibilityAction: (event: AccessibilityActionEvent) => void;
}

/** Selects a bucket by a tap, a horizontal drag or a screen reader's adjust action. A second tap deselects. */
export function useBucketSelection(model: ChartModel, plotLeft: number, plotWidth: number): BucketSelection {
  const { buckets, dayCount, todayIndex } = model;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [selectionModel, setSelectionModel] = useState(model);
  if (model !== selectionModel) {
    setSelectionModel(model);
    setSelectedIndex(null);
  }

  const gesture = useMemo(() => {
    const getIndexAt = (x: number): number =>
      findBucketIndex(buckets, ((x - plotLeft) / plotWidth) * dayCount);
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_DISTANCE, DRAG_DISTANCE])
      .failOffsetY([-DRAG_DISTANCE, DRAG_DISTANCE])
      .onStart(({ x }) => setSelectedIndex(getIndexAt(x)))
      .onUpdate(({ x }) => setSelectedIndex(getIndexAt(x)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_DISTANCE)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(({ x }) => setSelectedIndex((index) => (index === getIndexAt(x) ? null : getIndexAt(x))));
    return Gesture.Race(drag, tap);
  }, [buckets, dayCount, plotLeft, plotWidth]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedIndex((index) =>
      index === null
        ? findBucketIndex(buckets, todayIndex ?? 0)
        : clampNumber(index + step, 0, buckets.length - 1),
    );
  }

  return { selectedIndex, gesture, handleAccessibilityAction };
}
