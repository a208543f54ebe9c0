import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Adapters } from './types';

export const sharePdf: Adapters['sharePdf'] = async ({ fileName, html }) => {
  const { uri } = await printToFileAsync({ html });
  // expo-print assigns a random file name, which the recipient would see.
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
};

export const shareTextFile: Adapters['shareTextFile'] = async ({ fileName, mimeType, text }) => {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
