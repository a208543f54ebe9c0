import type { Page } from '@playwright/test';
import path from 'node:path';

import { expect, test } from './support/fixtures';

const TILES_PATH = path.resolve(__dirname, '../mobile/assets/generated/tiles.pmtiles');
const PARK_COLOR = [0xc9, 0xe5, 0xbf];

async function selectSearchResult(page: Page, query: string, name: string) {
  await page.getByRole('searchbox').fill(query);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await page.getByRole('button', { name }).first().click();
}

function hasPixelOfColor(canvases: HTMLCanvasElement[], [red, green, blue]: number[]) {
  return canvases.some((canvas) => {
    const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
    return data.some((value, index) => value === red && data[index + 1] === green && data[index + 2] === blue);
  });
}

test('a denied location permission is explained, and typed search still works', async ({ signUp, openApp }) => {
  const customer = await signUp();
  const page = await openApp(customer, { path: 'addresses', permissions: [] });
  await page.getByRole('button', { name: 'Add an address' }).click();

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location permission denied')).toBeVisible();

  await selectSearchResult(page, 'jl braga no 35', 'Jalan Braga');
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByRole('radio', { name: 'Jalan Braga No. 35' })).toBeChecked();
});

test('"Use my location" saves the position of the device', async ({ signUp, openApp }) => {
  const customer = await signUp();
  const page = await openApp(customer, {
    path: 'addresses/new',
    permissions: ['geolocation'],
    geolocation: { latitude: -6.8915, longitude: 107.617 },
  });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Move the map to place the pin')).toBeVisible();
  await page.getByRole('button', { name: 'Confirm location' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByText('Address saved')).toBeVisible();

  expect((await customer.api.listAddresses()).items).toMatchObject([{ label: 'Home', lat: -6.8915, lng: 107.617 }]);
});

test('a tap on the map moves the pin to that street', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp(), {
    path: 'addresses/new',
    permissions: ['geolocation'],
    geolocation: { latitude: -6.8885, longitude: 107.6157 },
  });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Move the map to place the pin')).toBeVisible();

  const map = page.getByTitle('Map with a movable pin');
  const { width, height } = (await map.boundingBox())!;
  // Chromium routes input to a frame only some time after the loading overlay above it is removed.
  await expect(async () => {
    await map.hover();
    expect(await map.contentFrame().locator('body:hover').count()).toBe(1);
  }).toPass();
  // 100 pixels are 240 m at the initial zoom.
  await map.click({ position: { x: width / 2 - 100, y: height / 2 } });
  await expect(page.getByText(/^Jalan Ir\. H\. D?juanda$/i)).toBeVisible();
});

test('the map renders with the network off', async ({ signUp, openApp }) => {
  const customer = await signUp();
  await customer.api.createAddress({ body: { label: 'Office', text: 'Gedung Sate', lat: -6.9026, lng: 107.6188 } });
  const page = await openApp(customer, { path: 'addresses' });
  const editButton = page.getByRole('button', { name: 'Edit Office' });
  await expect(editButton).toBeVisible();

  // A phone reads this file from the app's bundle; the preview would fetch it from Metro.
  await page.route(/tiles\.pmtiles/, (route) => route.fulfill({ path: TILES_PATH }));
  await page.context().setOffline(true);
  await editButton.click();

  await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();
  const tiles = page.getByTitle('Map of the pickup point').contentFrame().locator('canvas.leaflet-tile-loaded');
  await expect.poll(() => tiles.evaluateAll(hasPixelOfColor, PARK_COLOR)).toBe(true);
});
