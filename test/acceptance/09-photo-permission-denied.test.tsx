import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/interactions';
import { renderSnapshotEditor } from '../support/snapshot-editor';

test('with the photo permission denied, Save to photos explains why and Share still opens', async () => {
  const { photoLibrary, sharing } = await renderSnapshotEditor();
  photoLibrary.denyPermission();

  await pressButton('Save to photos');
  expect(screen.getByText(/allow Inkpace to add photos/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(photoLibrary.savedImageUris).toEqual([]);

  await pressButton('Share');
  expect(sharing.sharedFiles).toHaveLength(1);
});
