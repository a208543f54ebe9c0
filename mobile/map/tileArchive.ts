import { PMTiles, type RangeResponse } from 'pmtiles';

import { addMessageListener, sendMessage } from './bridge';

/** Opens the tile set bundled in the app. The app reads each byte range on the page's behalf. */
export function openTileArchive(): PMTiles {
  const pendingReads = new Map<number, (response: RangeResponse) => void>();
  let nextReadId = 0;

  addMessageListener((message) => {
    if (message.type !== 'bytes') return;
    const bytes = Uint8Array.from(atob(message.base64), (character) => character.charCodeAt(0));
    pendingReads.get(message.readId)?.({ data: bytes.buffer });
    pendingReads.delete(message.readId);
  });

  return new PMTiles({
    getKey: () => 'bundled',
    getBytes: (offset, length) =>
      new Promise((resolve) => {
        const readId = nextReadId++;
        pendingReads.set(readId, resolve);
        sendMessage({ type: 'read', readId, offset, length });
      }),
  });
}
