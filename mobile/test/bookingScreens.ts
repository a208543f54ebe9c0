import { screen, userEvent } from '@testing-library/react-native';

import type { BookingParamList } from '../src/navigation/groups/booking';
import { NewOrderScreen } from '../src/screens/customer/booking/NewOrderScreen';
import { fakeApi } from './api/FakeApi';
import { renderScreen } from './renderScreen';

/** Sets the clock to the morning on which the slot and offer fixtures begin. */
export function setBookingClock(): void {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T09:10:00+07:00'));
}

/** Renders the order form and waits for its slots and its first quote. */
export async function renderOrderForm(params: Partial<BookingParamList['NewOrder']> = {}) {
  const result = await renderScreen(NewOrderScreen, { params: { partnerId: 'partner-1', ...params } });
  await screen.findByRole('button', { name: /^(Book pickup|Top up to book)$/, busy: false });
  return result;
}

/** Waits for the current quote, then presses the submit button. */
export async function submitOrderForm(): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name: 'Book pickup', disabled: false }));
}

export function getOrderBodies() {
  return fakeApi.getRequests('createOrder').map(({ body }) => body);
}
