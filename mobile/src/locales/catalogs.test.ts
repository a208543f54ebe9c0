import { findUnusedKeys, flattenCatalog, readAppSources } from '../../test/catalogUsage';
import { en } from './en';
import { id } from './id';

const listKeys = (catalog: object) =>
  flattenCatalog(catalog)
    .map(({ key }) => key)
    .sort();

function getPlaceholdersByKey(catalog: object) {
  return Object.fromEntries(flattenCatalog(catalog).map(({ key, text }) => [key, new Set(text.match(/\{\{.+?\}\}/g))]));
}

test('both catalogs have the same keys', () => {
  expect(listKeys(id)).toEqual(listKeys(en));
});

test('each translation has the placeholders of the English text', () => {
  expect(getPlaceholdersByKey(id)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(flattenCatalog({ en, id }).filter(({ text }) => text.trim() === '')).toEqual([]);
});

test('each plural has both forms', () => {
  const listPlurals = (suffix: string) =>
    listKeys(en).flatMap((key) => (key.endsWith(suffix) ? key.slice(0, -suffix.length) : []));

  expect(listPlurals('_one').sort()).toEqual(listPlurals('_other').sort());
});

test('the app uses every key', () => {
  expect(findUnusedKeys(en, readAppSources())).toEqual([]);
});

test('a key counts as used through a literal, a template or a key prefix', () => {
  const catalog = {
    a: { title: '', unused: '', items_one: '', states: { open: { title: '', unused: '' } } },
    b: { title: '', unused: '' },
  };
  const sources = ["t('a.title'); t('a.items'); t(`a.states.${state}.title`)", "{ keyPrefix: 'b' }; t('title')"];

  expect(findUnusedKeys(catalog, sources)).toEqual(['a.unused', 'a.states.open.unused', 'b.unused']);
});
