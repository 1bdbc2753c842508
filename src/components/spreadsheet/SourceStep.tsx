import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { ListGroup, SectionHeading } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TextField } from '@/components/ui/TextField';
import type { Project } from '@/domain/entities';
import { useServices } from '@/hooks/use-app';
import { useSubmit } from '@/hooks/use-submit';
import { readTextFile } from '@/stores/read-text-file';
import { SPACING } from '@/theme';

import { ImportLayout } from './ImportLayout';

interface SourceStepProps {
  projects: readonly Project[];
  project: Project;
  pastedText: string;
  onSelectProject: (projectId: string) => void;
  onChangePastedText: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function SourceStep({
  projects,
  project,
  pastedText,
  onSelectProject,
  onChangePastedText,
  onSubmit,
}: SourceStepProps): ReactElement {
  const { files } = useServices();
  const [isProjectSheetOpen, setIsProjectSheetOpen] = useState(false);
  const pickFileSubmission = useSubmit(
    async () => {
      const file = await files.pickFile();
      if (file) onSubmit(await readTextFile(file));
    },
    { failureMessage: "Couldn't open that file, try again" },
  );

  return (
    <ImportLayout
      avoidsKeyboard
      footer={
        <Button
          label="Preview pasted rows"
          isDisabled={pastedText.trim() === ''}
          onPress={() => onSubmit(pastedText)}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <AppText color="textMuted">
          Bring in daily counts or running totals. You&apos;ll see a preview before anything changes.
        </AppText>
        <ListGroup title="Add to project">
          <ListRow icon="feather" label={project.title} onPress={() => setIsProjectSheetOpen(true)} />
        </ListGroup>
        <View style={styles.section}>
          <ListGroup title="From a file">
            <ListRow
              icon="fileText"
              label="Choose a file"
              description="CSV or TSV, from a spreadsheet, TrackBear or novelWriter"
              isBusy={pickFileSubmission.isSubmitting}
              onPress={pickFileSubmission.submit}
            />
          </ListGroup>
          <ErrorText message={pickFileSubmission.errorMessage} />
        </View>
        <View style={styles.section}>
          <SectionHeading title="Or paste rows" />
          <TextField
            label="Pasted rows"
            isLabelHidden
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            placeholder={'Date, Words\n2026-11-01, 1667\n2026-11-02, 1420'}
            value={pastedText}
            onChangeText={onChangePastedText}
          />
          <AppText variant="secondary" color="textMuted">
            Spreadsheet cells or a NaNoWriMo table.
          </AppText>
        </View>
      </ScreenScrollView>
      <OptionSheet
        isOpen={isProjectSheetOpen}
        title="Add to project"
        options={projects.map(({ id, title }) => ({ value: id, label: title }))}
        value={project.id}
        onSelect={onSelectProject}
        onClose={() => setIsProjectSheetOpen(false)}
      />
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  section: { gap: SPACING.sm },
});
