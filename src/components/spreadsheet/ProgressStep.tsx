import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatPercent } from '@/domain/number-format';
import { SPACING, useTheme } from '@/theme';

import { ImportLayout } from './ImportLayout';

interface ProgressStepProps {
  title: string;
  /** 0..1. */
  progress: number;
  /** Without it, the screen cannot be left until the work ends. */
  onCancel?: () => void;
}

export function ProgressStep({ title, progress, onCancel }: ProgressStepProps): ReactElement {
  const { colors } = useTheme();
  usePreventRemove(!onCancel, () => undefined);
  return (
    <ImportLayout footer={onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(progress * 100)}
        style={styles.content}
      >
        <ActivityIndicator color={colors.accentGraphic} aria-hidden />
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        <ProgressBar fraction={progress} />
        <AppText color="textMuted" isCentered isTabular>
          {formatPercent(progress, 1, 0)}
        </AppText>
      </View>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxxl },
});
