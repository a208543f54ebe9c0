import { screen, waitFor } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen, returnToForeground } from '../../test';
import { Text } from '../components';
import { queryClient } from '../queries/queryClient';
import { useCurrentUser } from '../queries/session';
import { useLanguageSync } from './useLanguageSync';

function AccountLanguage() {
  useLanguageSync();
  return <Text>{useCurrentUser().language}</Text>;
}

test("saves the app's language to an account that has another", async () => {
  await renderScreen(AccountLanguage, { language: 'id' });

  expect(await screen.findByText('id')).toBeOnTheScreen();
});

test('does not undo a change made on another device', async () => {
  await renderScreen(AccountLanguage);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  fakeApi.state.user = { ...fakeApi.state.user, language: 'id' };

  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });

  await screen.findByText('id');
  expect(fakeApi.getRequests('updateMe')).toEqual([]);
});

test("saves the app's language again on return to the foreground, although the cached account has it", async () => {
  await renderScreen(AccountLanguage);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  fakeApi.state.user = { ...fakeApi.state.user, language: 'id' };
  await returnToForeground();
  await waitFor(() => expect(fakeApi.getRequests('updateMe').map(({ body }) => body)).toEqual([{ language: 'en' }]));
});
