import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderScreen } from '../../../test';
import { pressButton } from '../../../test/forms';
import { FormMoneyField, FormTextField } from './FormFields';

function Form() {
  const { control } = useForm({ mode: 'onBlur', defaultValues: { amount: '', password: '' } });
  return (
    <>
      <FormMoneyField control={control} name="amount" label="Amount" />
      <FormTextField control={control} name="password" label="Password" isPassword />
    </>
  );
}

test('a money field normalizes a pasted amount on blur', async () => {
  await renderScreen(Form);

  await userEvent.paste(screen.getByLabelText('Amount'), 'Rp50.000,00');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50,000');
});

test('a money field keeps malformed text and displays the error', async () => {
  await renderScreen(Form);

  await userEvent.paste(screen.getByLabelText('Amount'), '50,5');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an amount in whole rupiah, such as 50,000.');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('50,5');
});

test('a password is masked until "Show password" is pressed', async () => {
  await renderScreen(Form);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
