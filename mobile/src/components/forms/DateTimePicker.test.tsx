import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { NativeDateTimeInput } from '../../services/adapters/NativeDateTimeInput';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return function SystemPicker(props: object) {
    return <View testID="system-picker" {...props} />;
  };
});

test.each([
  ['date', '2027-01-09', new Date(2027, 0, 9), '2027-01-12'],
  ['time', '08:30', new Date(2020, 0, 15, 8, 30), '21:05'],
] as const)('converts a %s to and from the system picker', async (mode, value, expectedDate, expectedValue) => {
  const onConfirm = jest.fn();
  await renderScreen(
    () => <DateTimePicker title="When" mode={mode} value={value} onConfirm={onConfirm} onClose={jest.fn()} />,
    {
      adapters: { DateTimeInput: NativeDateTimeInput },
    },
  );
  const systemPicker = screen.getByTestId('system-picker');
  expect(systemPicker).toHaveProp('value', expectedDate);

  fireEvent(systemPicker, 'valueChange', {}, new Date(2027, 0, 12, 21, 5));
  // Android's dialog has its own confirmation button.
  if (Platform.OS === 'ios') await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});
