import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SnapshotTheme } from '@/domain/snapshot/themes';

const START_POINT = { x: 0.3, y: 0 };
const END_POINT = { x: 0.7, y: 1 };

/** Fills its parent. */
export function ThemeGradient({ gradient }: Pick<SnapshotTheme, 'gradient'>): ReactElement {
  return (
    <LinearGradient colors={gradient} start={START_POINT} end={END_POINT} style={StyleSheet.absoluteFill} />
  );
}
