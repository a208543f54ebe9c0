import type { AppMessage, PageMessage } from '../src/components/map/messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(data: string): void };
  }
  interface DocumentEventMap {
    message: MessageEvent<string>;
  }
}

export function sendMessage(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addMessageListener(listener: (message: AppMessage) => void): void {
  const handleEvent = (event: MessageEvent<string>) => listener(JSON.parse(event.data));
  // react-native-webview dispatches on `window` on iOS and on `document` on Android.
  window.addEventListener('message', handleEvent);
  document.addEventListener('message', handleEvent);
}
