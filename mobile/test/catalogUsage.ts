import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const EXCLUDED_PATH_PATTERN = /^locales|generated|\.test\./;

type CatalogEntry = { key: string; text: string; parent: object; name: string };

export function flattenCatalog(parent: object, prefix = ''): CatalogEntry[] {
  return Object.entries(parent).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: prefix + name, text: value, parent, name }
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

export function readAppSources(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !EXCLUDED_PATH_PATTERN.test(filePath))
    .map((filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8'));
}

/** Returns a regular expression source for each string that can be a key. An interpolation matches one key segment. */
function extractKeyPatterns(source: string): string[] {
  const keyPrefix = /keyPrefix: '([\w.]+)'/.exec(source)?.[1];
  const strings = source.replace(/\$\{[^{}`]*\}/g, '*').match(/(?<=['`])[\w.*]+(?=['`])/g) ?? [];
  const nestedStrings = source.match(/(?<=')[\w.]+(?=')/g) ?? [];
  const objectKeys = source.match(/[\w.]+(?=', \{ returnObjects: true)/g) ?? [];
  return [...strings, ...nestedStrings, ...objectKeys.map((key) => `${key}.*`)]
    .flatMap((text) => (keyPrefix ? [text, `${keyPrefix}.${text}`] : text))
    .filter((text) => /^\w+\./.test(text))
    .map((text) => text.replaceAll('.', '\\.').replaceAll('*', '\\w+'));
}

/** An object that `catalog` includes under several keys needs each of its entries used through only one of them. */
export function findUnusedKeys(catalog: object, sources: string[]): string[] {
  const patterns = new Set(sources.flatMap(extractKeyPatterns));
  const usedKeyPattern = new RegExp(`^(${[...patterns].join('|')})(_zero|_one|_other)?$`);
  const entries = flattenCatalog(catalog);
  const usedEntries = entries.filter(({ key }) => usedKeyPattern.test(key));
  return entries
    .filter((entry) => !usedEntries.some(({ parent, name }) => parent === entry.parent && name === entry.name))
    .map(({ key }) => key);
}
