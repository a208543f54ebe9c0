import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { HtmlViewProps } from '../../src/services/adapters/types';

const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>`;

export function BrowserHtmlView({ html, accessibilityLabel, onMessage, ref }: HtmlViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*') }),
    [],
  );

  const handleMessage = useEffectEvent((event: MessageEvent<string>) => {
    if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
  });
  useEffect(() => {
    const forwardMessage = (event: MessageEvent<string>) => handleMessage(event);
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      srcDoc={BRIDGE_SCRIPT + html}
      sandbox="allow-scripts"
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
