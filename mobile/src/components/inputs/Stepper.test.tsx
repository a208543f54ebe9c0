import { render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/forms';
import { Stepper } from './Stepper';

test('decrements a fractional value without a floating-point error', async () => {
  const onChange = jest.fn();
  render(<Stepper label="weight" value={4.1} min={0.5} max={50} onChange={onChange} />);

  await pressButton('Decrease weight');

  expect(onChange).toHaveBeenCalledWith(3.1);
});

test.each([
  [1, 'Decrease pieces'],
  [9, 'Increase pieces'],
])('at the bound %d disables "%s"', (value, name) => {
  render(<Stepper label="pieces" value={value} min={1} max={9} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
