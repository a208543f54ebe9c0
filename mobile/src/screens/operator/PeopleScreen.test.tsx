import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser, fakeApi, renderScreen } from '../../../test';
import { fillField, pressButton, selectRadio } from '../../../test/forms';
import { PeopleScreen } from './PeopleScreen';

const operator = buildUser({ role: 'operator' });

test('a row opens the person', async () => {
  const { getCurrentRoute } = await renderScreen(PeopleScreen, { user: operator });

  await pressButton(/Budi Santoso/);

  expect(getCurrentRoute()).toEqual({ name: 'Person', params: { userId: 'courier-1' } });
});

test("a partner's row names their shop", async () => {
  const partner = { ...buildUser({ role: 'partner' }), shopName: 'Dago Bersih' };
  fakeApi.setHandler('listPeople', () => ({ items: [partner], nextCursor: null }));
  await renderScreen(PeopleScreen, { user: operator });

  expect(await screen.findByText('Dago Bersih')).toBeOnTheScreen();
});

test("a partner's row names their role while the shop has the owner's name", async () => {
  const partner = { ...buildUser({ role: 'partner', name: 'Ratna' }), shopName: 'Ratna' };
  fakeApi.setHandler('listPeople', () => ({ items: [partner], nextCursor: null }));
  await renderScreen(PeopleScreen, { user: operator });

  expect(await screen.findByText('Laundry')).toBeOnTheScreen();
});

test('the search text and both filters are sent together', async () => {
  await renderScreen(PeopleScreen, { user: operator });
  await screen.findByText('Budi Santoso');

  await selectRadio('Couriers');
  await selectRadio('Suspended');
  await fillField('Name, contact or shop', ' budi ');

  await waitFor(() =>
    expect(fakeApi.getRequests('listPeople').at(-1)?.query).toEqual({
      query: 'budi',
      role: 'courier',
      status: 'suspended',
    }),
  );
});

test('an empty result offers to clear the search', async () => {
  fakeApi.setHandler('listPeople', ({ query }, state) => ({
    items: query?.query ? [] : [{ ...state.person.user, shopName: null }],
    nextCursor: null,
  }));
  await renderScreen(PeopleScreen, { user: operator });
  await fillField('Name, contact or shop', 'nobody');

  await userEvent.press(await screen.findByText('Clear search'));

  expect(await screen.findByText('Budi Santoso')).toBeOnTheScreen();
});

test('an empty result without search text refers to the filters', async () => {
  await renderScreen(PeopleScreen, { user: operator });
  await screen.findByText('Budi Santoso');
  fakeApi.setHandler('listPeople', () => ({ items: [], nextCursor: null }));

  await selectRadio('Suspended');

  expect(await screen.findByText('No account matches these filters.')).toBeOnTheScreen();
});
