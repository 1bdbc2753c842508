import { fireEvent, screen } from 'expo-router/testing-library';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { enterText, pressButton, pressControl } from '../support/interactions';
import { advanceTimers } from '../support/render-app';
import { getExportedTextElements, renderSnapshotEditor } from '../support/snapshot-editor';

afterEach(() => jest.restoreAllMocks());

test.each(Platform.select({ ios: [2, 3], android: [2.625] }))(
  'at pixel ratio %d the captured view has the pixel size of the image in both formats',
  async (pixelRatio) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
    const { imageCapture } = await renderSnapshotEditor();
    const viewSizes = [];
    imageCapture.onCapture = (view) => {
      const { width, height } = StyleSheet.flatten(view.props.style);
      viewSizes.push([width, height].map((length) => Number((length * pixelRatio).toFixed(6))));
    };

    await pressButton('Share');
    await pressControl('radio', 'Story');
    await pressButton('Share');

    const expectedSizes = [
      [1080, 1080],
      [1080, 1920],
    ];
    expect(viewSizes).toEqual(expectedSizes);
    expect(imageCapture.captures.map(({ options }) => [options.pixelWidth, options.pixelHeight])).toEqual(
      expectedSizes,
    );
  },
);

test('no text of the image follows the system font size', async () => {
  await renderSnapshotEditor();
  enterText('Caption', 'Halfway');
  await pressControl('checkbox', 'Chart');

  const fontScalingFlags = getExportedTextElements().map(({ props }) => props.allowFontScaling);
  expect(new Set(fontScalingFlags)).toEqual(new Set([false]));
});

test('Save to photos requests the permission when tapped, and saves under a readable name', async () => {
  const { photoLibrary } = await renderSnapshotEditor();
  expect(photoLibrary.permissionRequestCount).toBe(0);

  await pressButton('Save to photos');

  expect(photoLibrary.savedImageUris).toEqual(['file:///temporary/The Salt Orchard 2027-01-05.png']);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
});

test('the permission message opens the system settings, and a save works after the grant', async () => {
  const { photoLibrary, system } = await renderSnapshotEditor();
  photoLibrary.denyPermission();
  await pressButton('Save to photos');
  await pressButton('Open settings');
  expect(system.openSettingsCount).toBe(1);

  photoLibrary.grantPermission();
  await pressButton('Save to photos');
  expect(photoLibrary.savedImageUris).toHaveLength(1);
  expect(screen.queryByText(/allow Inkpace/)).toBeNull();
});

test.each(['Share', 'Save to photos'])('%s shows progress and ignores a second tap', async (name) => {
  const { imageCapture } = await renderSnapshotEditor();
  fireEvent.press(screen.getByRole('button', { name }));
  expect(screen.getByRole('button', { name })).toBeBusy();
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers();

  expect(imageCapture.captures).toHaveLength(1);
  expect(screen.getByRole('button', { name })).not.toBeBusy();
});

test.each([
  ['Share', 'imageCapture', 'capturePng', "Couldn't share the image, try again"],
  ['Share', 'sharing', 'shareFile', "Couldn't share the image, try again"],
  ['Save to photos', 'photoLibrary', 'saveImage', "Couldn't save the image, try again"],
])(
  '%s reports a failure of %s.%s and can be retried',
  async (name, serviceName, methodName, expectedMessage) => {
    const services = await renderSnapshotEditor();
    services[serviceName].failNext(methodName);
    await pressButton(name);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

    await pressButton(name);
    expect([...services.sharing.sharedFiles, ...services.photoLibrary.savedImageUris]).toHaveLength(1);
  },
);
