import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeApi, fakeDevice, renderScreen, setOnline } from '../../../test';
import { pressButton, selectRadio } from '../../../test/forms';
import { usePreferencesStore } from '../../store/preferences';
import { useSessionStore } from '../../store/session';
import { SettingsScreen } from './SettingsScreen';

test.each([
  ['Chime', 'chime', 1],
  ['Silent', 'silent', 0],
])('choosing %s saves %s and plays %i previews', async (label, sound, playCount) => {
  const playSound = jest.fn().mockResolvedValue(undefined);
  await renderScreen(SettingsScreen, { adapters: { playSound } });

  await selectRadio(new RegExp(label));

  await waitFor(() => expect(fakeApi.state.user.notifSound).toBe(sound));
  expect(playSound).toHaveBeenCalledTimes(playCount);
});

test('a sound that could not be saved is deselected', async () => {
  fakeApi.failOnce('updateMe', 'timeout');
  await renderScreen(SettingsScreen);

  await selectRadio(/Bell/);

  await waitFor(() => expect(fakeDevice.toastMessages).toHaveLength(1));
  expect(await screen.findByRole('radio', { name: /Default/, checked: true })).toBeOnTheScreen();
});

test('choosing a language translates the screen', async () => {
  await renderScreen(SettingsScreen);

  await selectRadio('Bahasa Indonesia');

  expect(await screen.findByText('Pengaturan')).toBeOnTheScreen();
});

test('choosing a theme stores it', async () => {
  await renderScreen(SettingsScreen);

  await selectRadio('Dark');

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('signing out works offline', async () => {
  await renderScreen(SettingsScreen);
  await setOnline(false);

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(useSessionStore.getState().token).toBeNull();
});

test('the sound cannot be changed offline', async () => {
  await renderScreen(SettingsScreen);

  await setOnline(false);

  expect(screen.getByRole('radio', { name: /Chime/ })).toBeDisabled();
  expect(screen.getByText('Available when you are back online')).toBeOnTheScreen();
});

test('opens the privacy policy that the server names', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(SettingsScreen);

  await pressButton('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/privacy');
});

test('omits the terms when the server has no URL for them', async () => {
  await renderScreen(SettingsScreen);

  await screen.findByRole('button', { name: 'Privacy policy' });

  expect(screen.queryByRole('button', { name: 'Terms of service' })).toBeNull();
});
