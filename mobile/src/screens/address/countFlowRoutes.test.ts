import { countFlowRoutes } from './countFlowRoutes';

const [tabs, list, search, form] = [
  { name: 'Tabs' },
  { name: 'Addresses' },
  { name: 'AddressSearch' },
  { name: 'AddressForm' },
];

test('an edit closes only the form', () => {
  expect(countFlowRoutes([tabs, list, form])).toBe(1);
});

test('a new address closes the form and the search', () => {
  expect(countFlowRoutes([tabs, list, search, form])).toBe(2);
});

test('a new address also closes the picker that opened the search', () => {
  expect(countFlowRoutes([tabs, { ...list, params: { isPicker: true } }, search, form])).toBe(3);
});
