import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AppMessage, MapMarker, PageMessage } from '../mobile/src/components/map/messages';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../mobile/assets/generated');
const shop: MapMarker = { id: 'shop-1', kind: 'shop', lat: -6.899, lng: 107.627, label: 'Dago Bersih' };

/** Loads the map page without the app, and returns the list that collects the messages it sends. */
async function openMapPage(page: Page, markers: MapMarker[]) {
  const tiles = readFileSync(path.join(GENERATED_DIRECTORY, 'tiles.pmtiles'));
  const { html } = JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, 'map-page.json'), 'utf8'));
  const messages: PageMessage[] = [];

  await page.exposeFunction('getReply', (message: PageMessage): AppMessage | undefined => {
    messages.push(message);
    if (message.type === 'ready') {
      return {
        type: 'scene',
        scene: { colorScheme: 'light', colors: {}, markers, route: [], insets: { top: 0, bottom: 0 } },
      };
    }
    if (message.type === 'read') {
      return {
        type: 'bytes',
        readId: message.readId,
        base64: tiles.toString('base64', message.offset, message.offset + message.length),
      };
    }
  });
  await page.setContent(`<script>
    window.ReactNativeWebView = {
      postMessage: (data) => getReply(JSON.parse(data)).then((reply) => reply && postMessage(JSON.stringify(reply), '*')),
    };
  </script>${html}`);
  await expect.poll(() => messages).toContainEqual({ type: 'rendered' });
  return messages;
}

test('a marker label that contains HTML is shown as plain text', async ({ page }) => {
  await openMapPage(page, [{ ...shop, label: '<img src=x onerror=alert(1)>' }]);
  await expect(page.getByRole('button')).toHaveText('<img src=x onerror=alert(1)>');
});

test('a pressed marker reports its id', async ({ page }) => {
  const messages = await openMapPage(page, [shop]);
  await page.getByRole('button', { name: 'Dago Bersih' }).click();
  await expect.poll(() => messages).toContainEqual({ type: 'markerPressed', markerId: 'shop-1' });
});

test('of two overlapping labels, only the selected one is visible', async ({ page }) => {
  await openMapPage(page, [shop, { ...shop, id: 'shop-2', lng: 107.628, label: 'Kiloan Melati', isSelected: true }]);
  await expect(page.getByText('Kiloan Melati')).toHaveCSS('opacity', '1');
  await expect(page.getByText('Dago Bersih')).toHaveCSS('opacity', '0');
});

test('a shop that would overlap another is a dot until the map zooms in', async ({ page }) => {
  await openMapPage(page, [shop, { ...shop, id: 'shop-2', lng: 107.6276, label: 'Kiloan Melati' }]);
  const marker = page.getByRole('button', { name: 'Kiloan Melati' });
  await expect(marker).toHaveCSS('width', '24px');

  await page.locator('#map').press('=');

  await expect(marker).toHaveCSS('width', '44px');
});
