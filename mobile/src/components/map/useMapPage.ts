import { useEffect, useRef, useState } from 'react';

import { useAdapters } from '../../services/adapters/AdaptersContext';
import type { HtmlViewHandle } from '../../services/adapters/types';
import type { Point } from '../../utils/point';
import type { AppMessage, MapScene, PageMessage } from './messages';
import { readTileRange } from './tiles';

export type MapListeners = {
  onMarkerPress?: (markerId: string) => void;
  onPinMove?: (point: Point) => void;
};

function serializeMessage(message: AppMessage): string {
  return JSON.stringify(message);
}

/** Connects to the map page: sends it `scene`, serves its tile reads and forwards its events. */
export function useMapPage(scene: MapScene, { onMarkerPress, onPinMove }: MapListeners) {
  const { openAsset } = useAdapters();
  const pageRef = useRef<HtmlViewHandle>(null);
  const [status, setStatus] = useState<'loading' | 'rendered' | 'failed'>('loading');
  // The page starts again whenever the system reclaims the WebView's process, and then needs the scene again.
  const [startCount, setStartCount] = useState(0);

  const sceneMessage = serializeMessage({ type: 'scene', scene });
  useEffect(() => {
    if (startCount > 0) pageRef.current?.postMessage(sceneMessage);
  }, [sceneMessage, startCount]);

  function handleError(): void {
    setStatus('failed');
  }

  function handleMessage(data: string): void {
    const message: PageMessage = JSON.parse(data);
    switch (message.type) {
      case 'ready':
        return setStartCount((count) => count + 1);
      case 'rendered':
      case 'failed':
        return setStatus(message.type);
      case 'pinMoved':
        return onPinMove?.(message.point);
      case 'markerPressed':
        return onMarkerPress?.(message.markerId);
      case 'read':
        readTileRange(openAsset, message.offset, message.length).then(
          (base64) => pageRef.current?.postMessage(serializeMessage({ type: 'bytes', readId: message.readId, base64 })),
          handleError,
        );
    }
  }

  return { pageRef, status, handleMessage, handleError, reloadPage: () => setStatus('loading') };
}
