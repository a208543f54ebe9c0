import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { pressButtons } from './support/controls';
import { expect, test } from './support/orders';

async function addAddress(page: Page, placeName: string) {
  await expect(page.getByRole('heading', { name: 'Set your pickup address' })).toBeVisible();
  await pressButtons(page, 'Add an address');
  await page.getByRole('searchbox').fill(placeName);
  await expect(page.getByRole('heading', { name: 'Results' })).toBeVisible();
  await page.getByRole('button', { name: placeName }).first().click();
  await pressButtons(page, 'Confirm location', 'Save address');
}

async function getConfirmedOrder(page: Page, customer: Account) {
  await expect(page.getByRole('heading', { name: 'Pickup requested' })).toBeVisible();
  return (await customer.api.listOrders()).items[0];
}

test('an address set by search shows the laundries within 10 km', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp());

  await addAddress(page, 'Jalan Dipati Ukur');

  await expect(page.getByRole('heading', { name: 'Laundries near you' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Dago Bersih.* \d\.\d km/ })).toBeVisible();
});

test('an address far from every laundry shows "No partners nearby"', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp());

  await addAddress(page, 'Majalaya');

  await expect(page.getByRole('heading', { name: 'No partners nearby' })).toBeVisible();
});

test('booking takes 3 taps from Home and leads to the order', async ({ orders, openApp }) => {
  const customer = await orders.createCustomer();
  const page = await openApp(customer);

  await pressButtons(page, 'Wash & fold', /Dago Bersih.*Rp33,000/, 'Book pickup');

  expect(await getConfirmedOrder(page, customer)).toMatchObject({ status: 'requested', estimatedKg: 4, total: 33_000 });
  await pressButtons(page, 'Track order');
  await expect(page.getByRole('heading', { name: 'Waiting for an answer' })).toBeVisible();
});

test('Back from the confirmation returns to Home, not to the form', async ({ orders, openApp }) => {
  const page = await openApp(await orders.createCustomer());
  await pressButtons(page, /Dago Bersih/, 'Book a pickup', 'Book pickup');
  await expect(page.getByRole('heading', { name: 'Pickup requested' })).toBeVisible();

  await pressButtons(page, 'Back');

  await expect(page.getByRole('heading', { name: 'What needs cleaning?' })).toBeVisible();
});

test('a repeat order takes 2 taps from Home', async ({ orders, openApp }) => {
  const details = { insured: true, notes: 'No softener' };
  const { customer, order } = await orders.arrangeOrder('completed', details);
  const page = await openApp(customer);

  await pressButtons(page, 'Order again', 'Book pickup');

  expect(await getConfirmedOrder(page, customer)).toMatchObject({
    ...details,
    status: 'requested',
    serviceId: order.serviceId,
    total: 35_000,
  });
});

test('"Choose another laundry" books a declined order elsewhere with its details', async ({ orders, openApp }) => {
  const details = { estimatedKg: 6, insured: true, notes: 'No softener' };
  const { customer, partner, order } = await orders.arrangeOrder('requested', details);
  await partner.api.declineOrder({ path: { id: order.id }, body: { reason: 'Fully booked' } });
  const page = await openApp(customer, { path: `orders/${order.id}` });

  await pressButtons(page, 'Choose another laundry');
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await expect(page.getByRole('button', { name: /Busa Pagi/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Dago Bersih/ })).toHaveCount(0);
  await pressButtons(page, /Kiloan Melati/, 'Book pickup');

  expect(await getConfirmedOrder(page, customer)).toMatchObject({ ...details, partner: { name: 'Kiloan Melati' } });
});
