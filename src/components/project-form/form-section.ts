import type { ProjectFormErrors, ProjectFormValues } from '@/domain/project-form';

export interface FormSectionProps {
  values: ProjectFormValues;
  errors: ProjectFormErrors;
  onChange: (changedValues: Partial<ProjectFormValues>) => void;
}
