import { readFile } from 'node:fs/promises';

import { expect, test } from './support/orders';
import { findQueueCard } from './support/queue';

test('reassigning a late pickup takes it out of the queue', async ({ orders, signIn, openApp, server }) => {
  const { order } = await orders.arrangeOrder('courier_assigned');
  const replacement = await orders.createCourier('Wawan Gunawan');
  await server.advanceClock(Math.ceil((Date.parse(order.slotEnd) - Date.parse(order.createdAt)) / 1000));
  const page = await openApp(await signIn('operator'));
  const card = await findQueueCard(page, 'Overdue', `Overdue order, ${order.code}`);
  await expect(card).toContainText('Pickup is late');

  await card.getByRole('button', { name: 'Open order' }).click();
  await page.getByRole('button', { name: 'Change courier' }).click();
  await page.getByRole('button', { name: /Wawan Gunawan/ }).click();
  await page.getByRole('button', { name: 'Assign courier' }).click();
  await expect(page.getByRole('button', { name: 'Call Wawan Gunawan' })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
  await expect(card).toBeHidden();
  expect(await replacement.api.getOrder({ path: { id: order.id } })).toMatchObject({ leg: 'pickup' });
});

test('the exported file keeps its byte order mark and neutralizes a formula', async ({ orders, signIn, openApp }) => {
  const customer = await orders.createCustomer('=1+1');
  await customer.api.createTopup({ body: { amount: 70_000, method: 'bank_transfer', bankCode: '014' } });
  const page = await openApp(await signIn('operator'), { path: 'reports' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFF"Local time",/);
  expect(text).toContain(`"Top-up","Bank transfer","Pending",70000,0,"'=1+1"`);
});
