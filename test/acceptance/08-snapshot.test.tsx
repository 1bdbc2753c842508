import { StyleSheet } from 'react-native';

import { pressButton, pressControl } from '../support/interactions';
import { getExportedTexts, renderSnapshotEditor } from '../support/snapshot-editor';

test('a square, dark snapshot with the streak hidden is shared at 1080 x 1080 and shows no streak', async () => {
  const { imageCapture, sharing } = await renderSnapshotEditor({ path: '/projects/project-1' });
  await pressButton('Snapshot');
  expect(getExportedTexts()).toContain('Day streak');
  await pressControl('radio', 'Square');
  await pressControl('radio', 'Midnight');
  await pressControl('checkbox', 'Streak');

  let capturedTexts;
  imageCapture.onCapture = () => (capturedTexts = getExportedTexts());
  await pressButton('Share');

  const [{ view, options, fileUri }] = imageCapture.captures;
  expect(options).toMatchObject({ pixelWidth: 1080, pixelHeight: 1080 });
  expect(StyleSheet.flatten(view.props.style).backgroundColor).toBe('#0B1533');
  expect(capturedTexts).toEqual([
    'The Salt Orchard',
    '4%',
    '2,000 / 50,000 words',
    '49',
    'Days left',
    '1,200',
    'Best day',
  ]);
  expect(sharing.sharedFiles).toEqual([{ fileUri, fileType: 'png' }]);
});
