import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Account } from './accounts';

const SAMPLE_PHOTO_PATH = path.resolve(__dirname, 'scale.jpg');

/** Presses the shutter of the open camera sheet. */
export async function takePhoto(page: Page): Promise<void> {
  // Chromium's fake camera reports that it is ready before it has a frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await page.getByRole('button', { name: /^(Take photo|Ambil foto)$/ }).click();
}

/** Chooses the sample photo in the open camera sheet. */
export async function chooseGalleryPhoto(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose from gallery|Pilih dari galeri)$/ }).click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
}

/** Uploads the sample photo as `account` and returns its path on the API. */
export async function uploadSamplePhoto(account: Account): Promise<string> {
  const file = new File([readFileSync(SAMPLE_PHOTO_PATH)], 'photo.jpg', { type: 'image/jpeg' });
  return (await account.api.uploadPhoto({ body: { file } })).url;
}
