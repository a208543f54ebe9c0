import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { fakeApi, fakeDevice, renderScreen } from '../../../test';
import { pressButtons } from '../../../test/forms';
import { Text } from '../primitives/Text';
import { PhotoListField } from './PhotoListField';

function EvidenceScreen() {
  const [urls, setUrls] = useState(['/uploads/first']);
  const [isPending, setIsPending] = useState(false);
  return (
    <>
      <PhotoListField label="Photos" maxCount={3} value={urls} onChange={setUrls} onPendingChange={setIsPending} />
      <Text>{isPending ? 'pending' : urls.join(' ')}</Text>
    </>
  );
}

test('uploads several photos at once, up to maxCount', async () => {
  fakeDevice.galleryUris = ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg'];
  await renderScreen(EvidenceScreen);

  await pressButtons('Add photo', 'Choose from gallery');

  expect(await screen.findByText('/uploads/first /uploads/photo-1 /uploads/photo-2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('removes only the chosen photo', async () => {
  await renderScreen(EvidenceScreen);
  await pressButtons('Add photo', 'Take photo', 'Remove photo 1');
  expect(await screen.findByText('/uploads/photo-1')).toBeOnTheScreen();
});

test('reports a failed upload as pending until its retry succeeds', async () => {
  fakeApi.failOnce('uploadPhoto', 'timeout');
  await renderScreen(EvidenceScreen);
  await pressButtons('Add photo', 'Take photo');
  await screen.findByRole('alert');
  expect(screen.getByText('pending')).toBeOnTheScreen();

  await pressButtons('Retry upload of photo 2');

  expect(await screen.findByText('/uploads/first /uploads/photo-1')).toBeOnTheScreen();
});
