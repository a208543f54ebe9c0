import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';

import { fakeApi, renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { sendMapMessage } from '../../../test/mapPage';
import type { HtmlViewProps } from '../../services/adapters/types';
import { MapView } from './MapView';
import type { AppMessage } from './messages';
import { RouteMap } from './RouteMap';

const home = { lat: -6.8915, lng: 107.617 };
const shop = { lat: -6.899, lng: 107.627 };
const EmptyMap = () => <MapView accessibilityLabel="Map" />;
const DeliveryMap = () => (
  <RouteMap origin={{ kind: 'home', ...home }} destination={{ kind: 'shop', ...shop }} insets={{ top: 0, bottom: 0 }} />
);

/** Renders `Subject` and returns the list that collects the messages sent to its page. */
async function renderMap(Subject: ComponentType) {
  const messages: AppMessage[] = [];
  function HtmlView({ ref, accessibilityLabel }: HtmlViewProps) {
    useImperativeHandle(ref, () => ({ postMessage: (data) => messages.push(JSON.parse(data)) }));
    return <View accessibilityLabel={accessibilityLabel} />;
  }
  await renderScreen(Subject, { adapters: { HtmlView } });
  return messages;
}

test('answers a tile read with base64 bytes', async () => {
  const messages = await renderMap(EmptyMap);
  await sendMapMessage('Map', { type: 'read', readId: 7, offset: 0, length: 3 });
  expect(messages).toEqual([{ type: 'bytes', readId: 7, base64: 'AAAA' }]);
});

test('sends the scene again when the page restarts', async () => {
  const messages = await renderMap(EmptyMap);
  await sendMapMessage('Map', { type: 'ready' });
  await sendMapMessage('Map', { type: 'ready' });
  expect(messages.map(({ type }) => type)).toEqual(['scene', 'scene']);
});

test('credits OpenStreetMap once the tiles are drawn', async () => {
  await renderMap(EmptyMap);
  await sendMapMessage('Map', { type: 'rendered' });
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('reports the id of a pressed marker', async () => {
  const onMarkerPress = jest.fn();
  await renderMap(() => <MapView accessibilityLabel="Map" onMarkerPress={onMarkerPress} />);
  await sendMapMessage('Map', { type: 'markerPressed', markerId: 'partner-1' });
  expect(onMarkerPress.mock.calls).toEqual([['partner-1']]);
});

test('reloads the page on request after the WebView fails', async () => {
  await renderMap(EmptyMap);
  await fireEventAsync(screen.getByLabelText('Map'), 'error');
  await pressButton('Reload map');
  expect(screen.getByLabelText('Map')).toBeOnTheScreen();
});

test('RouteMap draws the polyline that the server returns', async () => {
  const messages = await renderMap(DeliveryMap);
  await sendMapMessage('Map of the route', { type: 'ready' });
  await waitFor(() => expect(messages.at(-1)).toMatchObject({ scene: { route: [home, shop] } }));
});

test('RouteMap keeps both markers when the route request fails', async () => {
  fakeApi.failOnce('findRoute', 'timeout');
  const messages = await renderMap(DeliveryMap);
  await sendMapMessage('Map of the route', { type: 'ready' });
  expect(messages.at(-1)).toMatchObject({ scene: { markers: [home, shop], route: [] } });
});
