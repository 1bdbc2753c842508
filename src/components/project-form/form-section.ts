import { StyleSheet } from 'react-native';

import type { ProjectFormErrors, ProjectFormValues } from '@/domain/project-form';
import { SPACING } from '@/theme';

export interface FormSectionProps {
  values: ProjectFormValues;
  errors: ProjectFormErrors;
  onChange: (changedValues: Partial<ProjectFormValues>) => void;
}

export const formStyles = StyleSheet.create({
  section: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
