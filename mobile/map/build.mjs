// Bundles the map page into one HTML string, because a WebView cannot rely on local file URLs in release builds.
import { build } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CONTENT_SECURITY_POLICY = "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'";
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/generated');

async function bundleFile(fileName) {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome80', 'safari15'],
    // Leaflet's stylesheet refers to images of controls that the page does not use.
    loader: { '.png': 'empty' },
  });
  return outputFiles[0].text;
}

const html = `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${await bundleFile('page.css')}</style>
<div id="map"></div>
<script>${await bundleFile('page.ts')}</script>`;

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeFile(path.join(OUTPUT_DIRECTORY, 'map-page.json'), JSON.stringify({ html }));
