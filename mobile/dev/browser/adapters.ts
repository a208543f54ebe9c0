import { Asset } from 'expo-asset';

import type { Adapters, AssetReader } from '../../src/services/adapters/types';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { BrowserHtmlView } from './BrowserHtmlView';
import { tabStorage } from './tabStorage';

async function openAsset(moduleId: number): Promise<AssetReader> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return { readRange: (offset, length) => bytes.slice(offset, offset + length) };
}

const downloadTextFile: Adapters['shareTextFile'] = async ({ fileName, mimeType, text }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
};

export function createBrowserAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    tokenStore: tabStorage,
    storage: tabStorage,
    HtmlView: BrowserHtmlView,
    DateTimeInput: BrowserDateTimeInput,
    openAsset,
    createUploadPart: async ({ uri, name, type }) => new File([await (await fetch(uri)).blob()], name, { type }),
    openSettings: async () => window.alert("Change the permission in the browser's site settings."),
    // A browser has no HTML-to-PDF API, so the preview downloads the HTML source.
    sharePdf: ({ fileName, html }) =>
      downloadTextFile({ fileName: `${fileName}.html`, mimeType: 'text/html', text: html }),
    shareTextFile: downloadTextFile,
    playSound: (moduleId) => new Audio(Asset.fromModule(moduleId).uri).play(),
    setColorScheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
}
