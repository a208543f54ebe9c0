import { expectHeading, pressButtons } from './support/controls';
import { acceptOffer, addScalePhoto, fillWeight, submitWeighing } from './support/courier';
import { expect, test } from './support/orders';

test('4.2 kg at Rp7,000 and 2 km totals Rp34,400', async ({ orders, openApp }) => {
  const { order, courier } = await orders.arrangeOrder('courier_assigned');
  const page = await openApp(courier, { path: `orders/${order.id}` });
  await pressButtons(page, 'Skip to weighing');

  await fillWeight(page, '4.2');
  await expect(page.getByText('Rp34,400', { exact: true })).toBeVisible();
  await addScalePhoto(page);
  await pressButtons(page, 'Confirm weight');

  await expectHeading(page, 'Stay until it is paid');
  expect(await courier.api.getOrder({ path: { id: order.id } })).toMatchObject({ status: 'picked_up', total: 34_400 });
});

test('0.3 kg is refused beside the weight field', async ({ orders, openApp }) => {
  const { order, courier } = await orders.arrangeOrder('arrived');
  const page = await openApp(courier, { path: `orders/${order.id}/weigh` });

  await submitWeighing(page, '0.3');

  await expect(page.getByRole('alert')).toHaveText('Enter a weight between 0.5 and 50 kg.');
  expect(await courier.api.getOrder({ path: { id: order.id } })).toMatchObject({
    status: 'courier_assigned',
    weightKg: null,
  });
});

test('5 kg against an estimate of 3 kg is picked up only after approval', async ({ orders, openApp }) => {
  const { order, courier, customer } = await orders.arrangeOrder('arrived', { estimatedKg: 3 });
  const getStatus = async () => (await courier.api.getOrder({ path: { id: order.id } })).status;
  const courierPage = await openApp(courier, { path: `orders/${order.id}/weigh` });
  const customerPage = await openApp(customer, { path: `orders/${order.id}` });

  await submitWeighing(courierPage, '5');
  await expectHeading(courierPage, 'Wait for approval');
  expect(await getStatus()).toBe('courier_assigned');

  await pressButtons(customerPage, 'Approve Rp40,000');
  await expectHeading(courierPage, 'Stay until it is paid');
  expect(await getStatus()).toBe('picked_up');
});

test('a requested reweigh replaces a mistyped weight', async ({ orders, openApp }) => {
  const { order, courier, customer } = await orders.arrangeOrder('weighed', { weightKg: 42 });
  const path = { id: order.id };
  const page = await openApp(courier, { path: `orders/${order.id}` });
  await expectHeading(page, 'Wait for approval');
  await customer.api.requestReweigh({ path });
  await expectHeading(page, 'Check it once more');

  await pressButtons(page, 'Weigh again');
  await submitWeighing(page, '4,2');

  await expectHeading(page, 'Stay until it is paid');
  expect(await customer.api.getOrder({ path })).toMatchObject({ status: 'picked_up', weightKg: 4.2, total: 34_400 });
});

test('a released job appears live for another courier', async ({ orders, openApp }) => {
  const { order, courier, customer } = await orders.arrangeOrder('courier_assigned');
  const secondCourier = await orders.createCourier('Ujang Permana');
  const firstPage = await openApp(courier, { path: `orders/${order.id}` });
  const secondPage = await openApp(secondCourier);
  await expect(secondPage.getByText('Around your location')).toBeVisible();

  await pressButtons(firstPage, 'Something wrong?', /Release this job/);
  await firstPage.getByRole('radio', { name: 'Trouble with my motorbike' }).click();
  await pressButtons(firstPage, 'Release job');
  await expect(firstPage.getByText('Job released')).toBeVisible();
  await acceptOffer(secondPage, order.id);

  await expectHeading(secondPage, 'Head to Dewi');
  expect((await customer.api.getOrder({ path: { id: order.id } })).courierId).toBe(secondCourier.user.id);
});

test('the delivery code completes a delivery after a wrong attempt', async ({ orders, openApp }) => {
  const { order, courier } = await orders.arrangeOrder('out_for_delivery');
  const page = await openApp(courier, { path: `orders/${order.id}` });
  const codeField = page.getByRole('textbox', { name: 'Four-digit code' });
  await pressButtons(page, 'I have arrived', 'Deliver the bag');

  await codeField.fill(order.deliveryCode === '0000' ? '0001' : '0000');
  await pressButtons(page, 'Confirm delivery');
  await expect(page.getByRole('alert')).toHaveText('That code is not right. Tries left: 4.');
  await codeField.fill(order.deliveryCode!);
  await pressButtons(page, 'Confirm delivery');

  await expectHeading(page, 'Delivery done');
  expect((await courier.api.getWallet()).balance).toBe(5_000);
});

test('a courier outside the region sees its jobs and can type an area', async ({ orders, openApp }) => {
  const { courier } = await orders.arrangeOrder('accepted');
  const page = await openApp(courier, { geolocation: { latitude: 52.52, longitude: 13.4 } });
  await expect(page.getByText(/^You are outside Bandung/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept job' }).first()).toBeVisible();

  await pressButtons(page, 'Choose an area');
  await page.getByRole('searchbox').fill('gedung sate');
  await expectHeading(page, 'Results');
  await pressButtons(page, /^Gedung Sate/);

  await expect(page.getByText('Around Gedung Sate')).toBeVisible();
});
