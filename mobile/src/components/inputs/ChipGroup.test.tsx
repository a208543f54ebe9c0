import { fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, ScrollView } from 'react-native';

import { renderScreen } from '../../../test';
import { selectRadio } from '../../../test/forms';
import { ChipGroup } from './ChipGroup';

const OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'rejected', label: 'Rejected' },
];

function StatusChips() {
  const [value, setValue] = useState('all');
  return <ChipGroup label="Status" options={OPTIONS} value={value} onChange={setValue} />;
}

test('centers a newly selected chip', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 392 } });
  await renderScreen(StatusChips);
  const layout = { x: 340, y: 0, width: 100, height: 44 };
  await fireEventAsync(screen.getByRole('radio', { name: 'Rejected' }), 'layout', { nativeEvent: { layout } });

  await selectRadio('Rejected');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 210, animated: true });
});
