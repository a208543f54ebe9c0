import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../..', process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');

/** Creates `subdirectory`, deletes its `<name>.*` images from earlier runs, and returns its absolute path. */
export function prepareDirectory(subdirectory: string, name: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, subdirectory);
  mkdirSync(directory, { recursive: true });
  for (const fileName of readdirSync(directory)) {
    if (fileName.startsWith(`${name}.`) && /\.(png|jpg)$/.test(fileName)) rmSync(path.join(directory, fileName));
  }
  return directory;
}
