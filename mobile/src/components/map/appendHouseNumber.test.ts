import { appendHouseNumber } from './appendHouseNumber';

test.each([
  ['jl braga no 35', 'Jalan Braga No. 35'],
  ['Braga No.12a RT 03/RW 05', 'Jalan Braga No. 12A'],
  ['braga nomor 7, sumur bandung', 'Jalan Braga No. 7'],
  ['braga rt 03', 'Jalan Braga'],
])('names the street found by "%s" as "%s"', (query, expectedName) => {
  expect(appendHouseNumber({ name: 'Jalan Braga', kind: 'street' }, query)).toBe(expectedName);
});

test('adds no house number to a landmark', () => {
  expect(appendHouseNumber({ name: 'Braga City Walk', kind: 'mall' }, 'braga no 99')).toBe('Braga City Walk');
});
