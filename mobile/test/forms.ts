import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { FakeApiError } from './api/FakeApiError';

/** Replaces the text of the field in one event, as paste and autofill do. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressButtons(...names: string[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export async function selectRadio(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export function buildFieldError(field: string, message: string): FakeApiError {
  return new FakeApiError(422, { message, fields: { [field]: message } });
}
