import { useImperativeHandle, useRef, useState } from 'react';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from './types';

export function NativeHtmlView({ html, accessibilityLabel, onMessage, onError, ref }: HtmlViewProps) {
  const webViewRef = useRef<WebView>(null);
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount((count) => count + 1);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);
  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      scrollEnabled={false}
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Android would apply the system font scale to text in fixed-size boxes.
      textZoom={100}
    />
  );
}
