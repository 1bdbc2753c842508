import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ImportBackupButton } from '@/components/backup/ImportBackupButton';
import { LogSheet, type LogTarget } from '@/components/logs/LogSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MessageView } from '@/components/ui/MessageView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { formatDate } from '@/domain/date-format';
import { useAppState, useToday } from '@/hooks/use-app';
import { useBottomPadding } from '@/hooks/use-bottom-padding';
import { createStylesHook, RADII, SCREEN_GUTTER, SHADOWS, SPACING } from '@/theme';

import { ProjectList } from './ProjectList';

const ADD_BUTTON_SIZE = 56;

function openNewProject(): void {
  router.navigate('/new-project');
}

export function HomeScreen(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const bottomPadding = useBottomPadding();
  const hasProjects = useAppState((state) => state.projectsById.size > 0);
  const [logTarget, setLogTarget] = useState<LogTarget | null>(null);

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="eyebrow" color="textMuted" maxFontSizeMultiplier={1.4}>
            {formatDate(today, 'EEEE d MMMM')}
          </AppText>
          <AppText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4}>
            Projects
          </AppText>
        </View>
        <IconButton icon="settings" label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
      {hasProjects ? (
        <>
          <ProjectList bottomPadding={bottomPadding + ADD_BUTTON_SIZE + SPACING.md} onLog={setLogTarget} />
          <SpringPressable
            aria-label="New project"
            onPress={openNewProject}
            style={[styles.addButton, { bottom: bottomPadding }]}
          >
            <Icon name="plus" size={26} color="onAccent" />
          </SpringPressable>
        </>
      ) : (
        <ScreenScrollView>
          <MessageView
            icon="feather"
            title="No projects yet"
            message="Set a word target and a deadline to see how many words to write each day."
          >
            <Button label="Create your first project" icon="plus" onPress={openNewProject} />
            <ImportBackupButton />
          </MessageView>
        </ScreenScrollView>
      )}
      <LogSheet target={logTarget} onClose={() => setLogTarget(null)} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  addButton: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.raised,
  },
}));
