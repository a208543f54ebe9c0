import { fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Appearance } from 'react-native';

import { createDeviceAdapters } from './device';

const mockPlayerCalls: string[] = [];

function mockCreateCacheFile(name: string, text: string) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }: { html: string }) => ({ uri: mockCreateCacheFile('random.pdf', html) }),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockCreateCacheFile('tiles', 'PMTiles') }) }) },
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer() {
    mockPlayerCalls.push('create');
    return {
      seekTo: (seconds: number) => mockPlayerCalls.push(`seek ${seconds}`),
      play: () => mockPlayerCalls.push('play'),
    };
  },
}));

const adapters = createDeviceAdapters('https://api.test');

async function readSharedFile() {
  const [uri = '', options] = jest.mocked(shareAsync).mock.lastCall ?? [];
  const file = new File(uri);
  return { fileName: file.name, mimeType: options?.mimeType, text: await file.text() };
}

test('stores the token in the secure store, for this device only', async () => {
  await adapters.tokenStore.setItem('lipat.session', 'secret');
  expect(setItemAsync).toHaveBeenCalledWith('lipat.session', 'secret', { keychainAccessible: 'thisDeviceOnly' });
});

test('reads a byte range of a bundled asset', async () => {
  const reader = await adapters.openAsset(1);
  expect(String.fromCharCode(...reader.readRange(2, 4))).toBe('Tile');
});

test('rewinds one player for each playback of a sound', async () => {
  await adapters.playSound(1);
  await adapters.playSound(1);
  expect(mockPlayerCalls).toEqual(['create', 'seek 0', 'play', 'seek 0', 'play']);
});

test('shares the latest text when a file name is reused', async () => {
  const file = { fileName: 'orders.csv', mimeType: 'text/csv', text: 'second' };
  await adapters.shareTextFile({ ...file, text: 'first' });
  await adapters.shareTextFile(file);
  expect(await readSharedFile()).toEqual(file);
});

test('shares the latest PDF when a file name is reused', async () => {
  await adapters.sharePdf({ fileName: 'LP-4K7Q.pdf', html: 'first' });
  await adapters.sharePdf({ fileName: 'LP-4K7Q.pdf', html: 'second' });
  expect(await readSharedFile()).toEqual({ fileName: 'LP-4K7Q.pdf', mimeType: 'application/pdf', text: 'second' });
});

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('sets the theme %s as the native color scheme %s', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  adapters.setColorScheme(theme);
  expect(setColorScheme.mock.calls).toEqual([[expectedColorScheme]]);
});

describe('HtmlView', () => {
  const onMessage = jest.fn();
  beforeEach(() => void render(<adapters.HtmlView html="<p>" accessibilityLabel="Map" onMessage={onMessage} />));

  test("passes on the page's messages", () => {
    fireEvent(screen.getByLabelText('Map'), 'message', { nativeEvent: { data: 'ready' } });
    expect(onMessage.mock.calls).toEqual([['ready']]);
  });

  test('blocks navigation to another page', () => {
    expect(screen.getByLabelText('Map').props.onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])('remounts after %s', (eventName) => {
    const webView = screen.getByLabelText('Map');
    fireEvent(webView, eventName);
    expect(screen.getByLabelText('Map') === webView).toBe(false);
  });
});
