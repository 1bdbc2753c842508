import { screen, within } from 'expo-router/testing-library';

import { buildLog, buildProject } from './builders';
import { renderApp, type RenderAppOptions } from './render-app';

export const SNAPSHOT_PATH = '/projects/project-1/snapshot';

/** Renders a project with 2,000 of 50,000 words and a 2-day streak, on its snapshot editor by default. */
export function renderSnapshotEditor(options: RenderAppOptions = {}) {
  return renderApp({
    data: { projects: [buildProject()], logs: [buildLog('2027-01-04', 1_200), buildLog('2027-01-05', 800)] },
    today: '2027-01-05',
    path: SNAPSHOT_PATH,
    ...options,
  });
}

/** Returns every text element of the hidden card that is captured. */
export function getExportedTextElements() {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('export-card', options)).queryAllByText(/./, options);
}

export function getExportedTexts() {
  return getExportedTextElements().map((element) => element.props.children);
}
