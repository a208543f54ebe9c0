import { screen } from '@testing-library/react-native';

import { fakeApi, fakeSocket, renderScreen } from '../../test';
import { Text } from '../components';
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
  fakeApi.state.user = { ...fakeApi.state.user, language: 'id' };

  await fakeSocket.emitFromServer('resource:changed', { resource: 'account' });

  await screen.findByText('id');
  expect(fakeApi.getRequests('updateMe')).toEqual([]);
});
