import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme';

const MAX_BAR_COUNT = 28;
const CHART_HEIGHT = 36;

interface GoalBarsProps {
  goals: readonly number[];
  /** The number of leading goals that belong to the catch-up window. */
  highlightedCount: number;
  isSelected: boolean;
}

/** One bar per coming writing day. Hidden from screen readers, because the option's text has the same numbers. */
export function GoalBars({ goals, highlightedCount, isSelected }: GoalBarsProps): ReactElement {
  const styles = useStyles();
  const visibleGoals = goals.slice(0, MAX_BAR_COUNT);
  const maxGoal = Math.max(...visibleGoals);
  const highlightStyle = isSelected ? styles.selectedBar : styles.unselectedBar;
  return (
    <View aria-hidden style={styles.chart}>
      {visibleGoals.map((goal, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < highlightedCount ? highlightStyle : styles.baseBar,
            { height: (CHART_HEIGHT * goal) / maxGoal },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
    height: CHART_HEIGHT,
  },
  bar: { flex: 1, maxWidth: 24, minHeight: 3, borderRadius: 3 },
  selectedBar: { backgroundColor: colors.accentGraphic },
  unselectedBar: { backgroundColor: colors.borderStrong },
  baseBar: { backgroundColor: colors.borderStrong, opacity: 0.3 },
}));
