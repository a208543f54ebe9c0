import { TextInput, View } from 'react-native';

import type { Adapters, DateTimeInputProps, HtmlViewProps, KeyValueStorage } from '../src/services/adapters/types';

export function createMemoryStorage(values = new Map<string, string>()) {
  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...storage, values };
}

/** `fireEvent(view, 'message', text)` and `fireEvent(view, 'error')` call the corresponding props. */
function FakeHtmlView({ accessibilityLabel }: HtmlViewProps) {
  return <View accessibilityLabel={accessibilityLabel} />;
}

function FakeDateTimeInput({ value, accessibilityLabel, onChange }: DateTimeInputProps) {
  return <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />;
}

export function createFakeAdapters(): Adapters {
  return {
    apiUrl: 'https://api.test',
    tokenStore: createMemoryStorage(),
    storage: createMemoryStorage(),
    HtmlView: FakeHtmlView,
    DateTimeInput: FakeDateTimeInput,
    openAsset: async () => ({ readRange: (_offset, length) => new Uint8Array(length) }),
    createUploadPart: async (file) => new Blob([file.uri], { type: file.type }),
    openSettings: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
    playSound: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
  };
}
