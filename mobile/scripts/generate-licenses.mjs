// Writes the list on the licences screen: the app's dependencies, and the libraries bundled into the map page.
import { readFileSync, writeFileSync } from 'node:fs';

const MAP_PAGE_PACKAGES = ['leaflet', 'pmtiles', 'protomaps-leaflet'];

const readJson = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));
const { packages } = readJson('../../package-lock.json');

function getLicense(name) {
  const { license } = packages[`mobile/node_modules/${name}`] ?? packages[`node_modules/${name}`];
  if (!license) throw new Error(`package-lock.json has no license for ${name}`);
  return license;
}

const names = [...Object.keys(readJson('../package.json').dependencies), ...MAP_PAGE_PACKAGES].sort();
const licenseByName = Object.fromEntries(names.map((name) => [name, getLicense(name)]));
writeFileSync(
  new URL('../src/constants/licenses.generated.json', import.meta.url),
  `${JSON.stringify(licenseByName, null, 2)}\n`,
);
