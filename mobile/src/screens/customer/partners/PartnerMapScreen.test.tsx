import { screen } from '@testing-library/react-native';

import { fakeApi, renderScreen } from '../../../../test';
import { buildPartnerSummary } from '../../../../test/factories/partners';
import { pressButton } from '../../../../test/forms';
import { sendMapMessage } from '../../../../test/mapPage';
import { PartnerMapScreen } from './PartnerMapScreen';

test('a pressed marker shows a card that opens its shop', async () => {
  fakeApi.state.nearbyPartners.push(buildPartnerSummary({ id: 'partner-2', name: 'Kiloan Melati' }));
  const { getCurrentRoute } = await renderScreen(PartnerMapScreen);
  await screen.findByText('Tap a laundry on the map');

  await sendMapMessage('Map of nearby laundries', { type: 'markerPressed', markerId: 'partner-2' });
  await pressButton(/Kiloan Melati/);

  expect(getCurrentRoute()).toEqual({ name: 'PartnerProfile', params: { partnerId: 'partner-2' } });
});

test('loads the next page on request', async () => {
  fakeApi.setHandler('listPartners', ({ query }, { nearbyPartners }) =>
    query.cursor ? { items: [], nextCursor: null } : { items: nearbyPartners, nextCursor: 'page-2' },
  );
  await renderScreen(PartnerMapScreen);

  await pressButton('Show more laundries');

  expect(fakeApi.getRequests('listPartners').at(-1)?.query.cursor).toBe('page-2');
});

test('shows "No partners nearby" in place of an empty map', async () => {
  fakeApi.state.nearbyPartners = [];
  await renderScreen(PartnerMapScreen);

  expect(await screen.findByText('No partners nearby')).toBeOnTheScreen();
});
