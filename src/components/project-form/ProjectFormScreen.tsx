import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TimeOffField } from '@/components/time-off/TimeOffField';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { navigateBack, ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView, type ScrollHandle } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import { createFormValues, validateProjectForm, type ProjectFormValues } from '@/domain/project-form';
import type { ProjectFields } from '@/domain/project-schema';
import { getProjectPath } from '@/domain/route-paths';
import { useAppStore, useToday } from '@/hooks/use-app';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useSubmit } from '@/hooks/use-submit';
import type { ProjectState } from '@/stores/app-state';
import { createProject, editProject } from '@/stores/project-actions';
import { SPACING } from '@/theme';

import { DailyGoalPreview } from './DailyGoalPreview';
import { ProjectLifecycleButtons } from './ProjectLifecycleButtons';
import { SpanFields } from './SpanFields';
import { WeekdayField } from './WeekdayField';
import { WordFields } from './WordFields';

/** Edits `projectState`, or creates a project without it. */
export function ProjectFormScreen({ projectState }: { projectState?: ProjectState }): ReactElement {
  const store = useAppStore();
  const today = useToday();
  const storedState = projectState ?? null;
  const scrollRef = useRef<ScrollHandle>(null);
  const scheduleOffsetRef = useRef(0);
  const [initialValues] = useState(() => createFormValues(storedState?.project ?? null, today));
  const [values, setValues] = useState(initialValues);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const leaveGuard = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(initialValues));

  const { errors, fields } = validateProjectForm(values, storedState, today);
  const hasErrors = Object.keys(errors).length > 0;
  const sectionProps = {
    values,
    errors: hasAttemptedSave ? errors : {},
    onChange: (changedValues: Partial<ProjectFormValues>) =>
      setValues((oldValues) => ({ ...oldValues, ...changedValues })),
  };

  async function saveProject(validFields: ProjectFields): Promise<void> {
    if (storedState) {
      await editProject(store, storedState.project.id, validFields);
      leaveGuard.allowLeave();
      navigateBack();
    } else {
      const projectId = await createProject(store, validFields);
      leaveGuard.allowLeave();
      router.replace(getProjectPath(projectId));
    }
  }
  const { submit, errorMessage } = useSubmit(saveProject, { isSingleUse: true });

  function scrollToFirstError(): void {
    const hasErrorAboveSchedule = Boolean(errors.title ?? errors.targetWords ?? errors.startingWords);
    scrollRef.current?.scrollToOffset(hasErrorAboveSchedule ? 0 : scheduleOffsetRef.current);
  }

  function handleSavePress(): void {
    Keyboard.dismiss();
    setHasAttemptedSave(true);
    if (fields && !hasErrors) submit(fields);
    else scrollToFirstError();
  }

  return (
    <Screen
      avoidsKeyboard
      footer={
        <>
          <ErrorText
            message={hasAttemptedSave && hasErrors ? 'Check the marked fields to save.' : errorMessage}
            isCentered
          />
          <Button label="Save project" onPress={handleSavePress} />
        </>
      }
    >
      <ScreenHeader title={storedState ? 'Edit project' : 'New project'} exitKind="close" />
      <ScreenScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <TextField
          label="Title"
          placeholder="What are you writing?"
          autoCapitalize="words"
          returnKeyType="done"
          value={values.title}
          error={sectionProps.errors.title}
          onChangeText={(title) => sectionProps.onChange({ title })}
        />
        <WordFields {...sectionProps} />
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => {
            scheduleOffsetRef.current = nativeEvent.layout.y;
          }}
        >
          <SpanFields {...sectionProps} />
          <WeekdayField {...sectionProps} />
          <DailyGoalPreview fields={fields} storedState={storedState} />
          <TimeOffField {...sectionProps} errors={errors} />
        </View>
        {storedState && (
          <ProjectLifecycleButtons projectState={storedState} onDeleted={leaveGuard.allowLeave} />
        )}
      </ScreenScrollView>
      <DiscardDialog
        isOpen={leaveGuard.isLeavePending}
        onDiscard={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
