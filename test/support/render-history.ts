import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import type { StoredData } from '@/domain/entities';

import { buildProject } from './builders';
import { renderApp } from './render-app';

/** Opens History, by default for the default project on its fourth day. */
export function renderHistory(data: Partial<StoredData>, today = '2027-01-07') {
  return renderApp({
    data: { projects: [buildProject()], ...data },
    today,
    path: '/projects/project-1/history',
  });
}

function getCellTop(element): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent);
}

/** Lists the rows from top to bottom. FlashList positions its cells absolutely, in any tree order. */
export function listLogRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, total / })
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(({ props }) => props.accessibilityLabel);
}
