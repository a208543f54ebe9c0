import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const renderViewer = () => renderScreen(PhotoViewerScreen, { params: { url: '/uploads/scale' } });

test('requests the photo with the bearer token', async () => {
  await renderViewer();
  expect(screen.getByLabelText('Photo').props.source).toEqual([
    { uri: 'https://api.test/uploads/scale', headers: { Authorization: 'Bearer token-user-1' } },
  ]);
});

test('loads the photo again after a failure', async () => {
  await renderViewer();
  fireEvent(screen.getByLabelText('Photo'), 'error', { nativeEvent: { error: 'offline' } });
  expect(screen.getByRole('alert')).toHaveTextContent('We could not load this photo');

  await pressButton('Try again');

  expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
});

test('the close button returns to the previous screen', async () => {
  const { getCurrentRoute } = await renderViewer();
  await pressButton('Close photo');
  expect(getCurrentRoute().name).toBe('Previous');
});
