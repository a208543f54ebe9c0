import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { buildCourier } from '../../../test/factories/jobs';
import { fillField, pressButton } from '../../../test/forms';
import { useJobAreaStore } from '../../store/jobArea';
import { JobAreaScreen } from './JobAreaScreen';

test('stores the chosen area and returns to the jobs', async () => {
  const { getCurrentRoute } = await renderScreen(JobAreaScreen, { user: buildCourier() });
  await fillField('Street, building or area', 'sate');
  await screen.findByText('Results');

  await pressButton(/Gedung Sate/);

  expect(useJobAreaStore.getState().area?.name).toBe('Gedung Sate');
  expect(getCurrentRoute().name).toBe('Previous');
});
