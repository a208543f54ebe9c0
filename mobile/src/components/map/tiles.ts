import { fromByteArray } from 'base64-js';

import tilesModuleId from '../../../assets/generated/tiles.pmtiles';
import type { Adapters, AssetReader } from '../../services/adapters/types';

// Every map shares one open file for the life of the process.
let tileReader: AssetReader | undefined;

/** Returns a byte range of the bundled tile set as base64, because the WebView bridge carries only strings. */
export async function readTileRange(openAsset: Adapters['openAsset'], offset: number, length: number): Promise<string> {
  tileReader ??= await openAsset(tilesModuleId);
  return fromByteArray(tileReader.readRange(offset, length));
}
