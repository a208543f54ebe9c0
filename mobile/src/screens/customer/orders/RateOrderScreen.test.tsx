import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { fakeApi, FakeApiError, fakeDevice, renderScreen } from '../../../../test';
import { buildOrderInStatus } from '../../../../test/factories/orders';
import { pressButton, selectRadio } from '../../../../test/forms';
import { RateOrderScreen } from './RateOrderScreen';

function renderRating(order = buildOrderInStatus('delivered', { allowedActions: ['review'] })) {
  fakeApi.state.orders = [order];
  return renderScreen(RateOrderScreen, { params: { orderId: order.id } });
}

async function submitRating(starsLabel: string, comment: string) {
  await selectRadio(starsLabel);
  await userEvent.paste(screen.getByLabelText('Comment (optional)'), comment);
  await pressButton('Send rating');
}

test('sends the stars and the trimmed comment', async () => {
  await renderRating();

  await submitRating('4 stars', ' Neatly folded ');

  expect(await screen.findByText('Thanks for your rating')).toBeOnTheScreen();
  expect(fakeApi.getRequests('reviewOrder')[0]?.body).toEqual({ stars: 4, comment: 'Neatly folded' });
});

test('confirms a rating with a haptic effect', async () => {
  await renderRating();
  await submitRating('4 stars', 'Neatly folded');
  await waitFor(() => expect(fakeDevice.hapticEffects).toEqual(['selection', 'success']));
});

test('leaves without a discard prompt after the comment is sent', async () => {
  const { getCurrentRoute } = await renderRating();
  await submitRating('5 stars', 'Fast');

  await pressButton('Done');

  expect(getCurrentRoute().name).toBe('Previous');
});

test('requires a star count', async () => {
  await renderRating();

  await pressButton('Send rating');

  expect(screen.getByText('Choose 1 to 5 stars first.')).toBeOnTheScreen();
  expect(fakeApi.getRequests('reviewOrder')).toEqual([]);
});

test('scrolls to the stars when none is selected', async () => {
  await renderRating();

  await pressButton('Send rating');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 0, animated: true });
});

test('keeps the comment when the request fails', async () => {
  fakeApi.failOnce('reviewOrder', new FakeApiError(500, { message: 'Something went wrong.' }));
  await renderRating();

  await submitRating('4 stars', 'Neatly folded');

  expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Neatly folded');
});

test('offers a complaint beside a low rating', async () => {
  const { getCurrentRoute } = await renderRating();
  await selectRadio('2 stars');

  await pressButton('Report a problem');

  expect(getCurrentRoute()).toEqual({ name: 'NewComplaint', params: { orderId: 'order-1' } });
});

test('shows the existing rating in place of the form', async () => {
  await renderRating(buildOrderInStatus('completed', { reviewStars: 4 }));

  expect(await screen.findByLabelText('Rated 4.0 out of 5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send rating' })).not.toBeOnTheScreen();
});

test('explains that an undelivered order cannot be rated', async () => {
  await renderRating(buildOrderInStatus('washing'));

  expect(await screen.findByText('An order can be rated once it has been delivered.')).toBeOnTheScreen();
});
