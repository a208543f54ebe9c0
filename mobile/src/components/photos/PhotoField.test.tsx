import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { fakeApi, fakeDevice, renderScreen, returnToForeground } from '../../../test';
import { pressButtons } from '../../../test/forms';
import { PhotoField } from './PhotoField';

function ScalePhotoScreen() {
  const [url, setUrl] = useState<string | null>(null);
  return <PhotoField label="Scale" value={url} onChange={setUrl} />;
}

async function killAppWhileGalleryIsOpen() {
  jest.mocked(launchImageLibraryAsync).mockReturnValueOnce(new Promise(() => {}));
  const { adapters } = await renderScreen(ScalePhotoScreen, { params: { orderId: 'order-1' } });
  await pressButtons('Add photo: Scale', 'Choose from gallery');
  await screen.unmountAsync();
  fakeDevice.pendingGalleryUris = ['file:///gallery/scale.jpg'];
  return adapters;
}

test('uploads a captured photo, which then opens in the viewer', async () => {
  const { getCurrentRoute } = await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale', 'Take photo', 'View photo');
  expect(getCurrentRoute()).toEqual({ name: 'PhotoViewer', params: { url: '/uploads/photo-1' } });
});

test('explains the camera permission before the system prompt', async () => {
  fakeDevice.cameraPermission = 'undetermined';
  await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale');
  expect(await screen.findByText('Use your camera?')).toBeOnTheScreen();

  await pressButtons('Use camera');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('uploads from the gallery when the camera is denied', async () => {
  fakeDevice.cameraPermission = 'undetermined';
  fakeDevice.cameraPromptResult = 'denied';
  await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale', 'Use camera');
  await screen.findByText('Camera access is off');

  await pressButtons('Choose from gallery');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('after "don\'t ask again", the camera opens once it is allowed in the settings', async () => {
  fakeDevice.cameraPermission = 'blocked';
  const { adapters } = await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale', 'Open settings');
  expect(adapters.openSettings).toHaveBeenCalledTimes(1);

  fakeDevice.cameraPermission = 'granted';
  await returnToForeground();

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('retries a failed upload without a new photo', async () => {
  fakeApi.failOnce('uploadPhoto', 'network');
  await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale', 'Take photo');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'We cannot reach Lipat. Check your connection and try again.',
  );

  await pressButtons('Retry');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('uploads the photo that was chosen while Android killed the app', async () => {
  const adapters = await killAppWhileGalleryIsOpen();
  await renderScreen(ScalePhotoScreen, { adapters, params: { orderId: 'order-1' } });
  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('does not attach a recovered photo to another order', async () => {
  const adapters = await killAppWhileGalleryIsOpen();
  await renderScreen(ScalePhotoScreen, { adapters, params: { orderId: 'order-2' } });
  expect(screen.getByRole('button', { name: 'Add photo: Scale' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('uploadPhoto')).toEqual([]);
});

test('on iOS, opens the gallery only after the sheet is dismissed', async () => {
  let wasSheetVisible;
  jest.mocked(launchImageLibraryAsync).mockImplementationOnce(async () => {
    wasSheetVisible = screen.queryByRole('heading', { name: 'Scale' }) !== null;
    return { canceled: true, assets: null };
  });
  await renderScreen(ScalePhotoScreen);
  await pressButtons('Add photo: Scale', 'Choose from gallery');
  expect(wasSheetVisible).toBe(Platform.OS !== 'ios');
});
