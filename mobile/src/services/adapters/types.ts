import type { ComponentType, Ref } from 'react';

import type { PushGateway } from '../PushGateway';

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type HtmlViewHandle = { postMessage: (message: string) => void };

/** The page sends with `window.ReactNativeWebView.postMessage` and receives `message` events. */
export type HtmlViewProps = {
  html: string;
  accessibilityLabel: string;
  onMessage: (message: string) => void;
  onError?: () => void;
  ref?: Ref<HtmlViewHandle>;
};

export type AssetReader = { readRange: (offset: number, length: number) => Uint8Array };

export type LocalFile = { uri: string; name: string; type: string };

/** Values are wall-clock strings with no time zone: `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export type DateTimeInputProps = {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
};

export type CrashReporter = {
  setUser: (user: { id: string; role: string } | null) => void;
  reportError: (error: Error) => void;
};

/** The platform services that an entry point injects into `App`. */
export type Adapters = {
  apiUrl: string;
  /** Encrypted storage for the bearer token. */
  tokenStore: KeyValueStorage;
  storage: KeyValueStorage;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  openAsset: (moduleId: number) => Promise<AssetReader>;
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  openSettings: () => Promise<void>;
  sharePdf: (document: { fileName: string; html: string }) => Promise<void>;
  shareTextFile: (file: { fileName: string; mimeType: string; text: string }) => Promise<void>;
  playSound: (moduleId: number) => Promise<void>;
  /** Applies the theme to system-drawn controls, such as the keyboard and the date picker. */
  setColorScheme: (theme: 'system' | 'light' | 'dark') => void;
  pushGateway?: PushGateway;
  crashReporter?: CrashReporter;
};
