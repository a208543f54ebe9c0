import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { File, FileMode } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Appearance, Linking } from 'react-native';

import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeHtmlView } from './NativeHtmlView';
import { sharePdf, shareTextFile } from './sharing';
import { playSound } from './sound';
import type { Adapters, AssetReader } from './types';

async function openAsset(moduleId: number): Promise<AssetReader> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after download`);
  // The default mode is ReadWrite, and the iOS application bundle is read-only.
  const handle = new File(localUri).open(FileMode.ReadOnly);
  return {
    readRange(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
  };
}

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStore: {
      getItem: getItemAsync,
      // With the default accessibility, an iOS backup would restore the token to another device.
      setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
      removeItem: deleteItemAsync,
    },
    storage: AsyncStorage,
    HtmlView: NativeHtmlView,
    DateTimeInput: NativeDateTimeInput,
    openAsset,
    // React Native's XMLHttpRequest streams a { uri, name, type } part from disk.
    createUploadPart: async (file) => file as unknown as Blob,
    openSettings: () => Linking.openSettings(),
    sharePdf,
    shareTextFile,
    playSound,
    setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
