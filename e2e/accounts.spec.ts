import { randomInt, randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pressButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import type { ApiServer } from './support/server';

const generateEmail = () => `${randomUUID()}@example.com`;

function fillField(page: Page, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

async function enterMailedCode(page: Page, server: ApiServer, email: string): Promise<void> {
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  const mail = (await server.getMails(email)).at(-1);
  if (!mail) throw new Error(`No mail was sent to ${email}`);
  await fillField(page, 'Six-digit code', mail.subject);
}

async function expectSignedIn(page: Page): Promise<void> {
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
}

test('a customer who signs up by phone stays signed in after a reload', async ({ openApp }) => {
  const page = await openApp(null);
  await pressButtons(page, 'Create an account');
  await fillField(page, 'Your name', 'Dewi');
  await fillField(page, 'Phone number or e-mail', `0813-${randomInt(10_000_000, 100_000_000)}`);
  await fillField(page, 'Password', 'correct horse');
  await pressButtons(page, 'Create account');
  await expectSignedIn(page);

  await page.reload();

  await expectSignedIn(page);
});

test('a customer signs up by e-mail, signs out and signs in with a code', async ({ openApp, server }) => {
  const email = generateEmail();
  const page = await openApp(null);
  await pressButtons(page, 'Create an account');
  await fillField(page, 'Your name', 'Dewi');
  await fillField(page, 'Phone number or e-mail', email);
  await pressButtons(page, 'Continue');
  await enterMailedCode(page, server, email);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await pressButtons(page, 'Sign out');
  await pressButtons(page, 'Yes, sign out');

  await fillField(page, 'Phone number or e-mail', email);
  await pressButtons(page, 'Send me a one-time code');
  await enterMailedCode(page, server, email);
  await expectSignedIn(page);
});

test('a customer adds an e-mail address with its code', async ({ signUp, openApp, server }) => {
  const email = generateEmail();
  const customer = await signUp();
  const page = await openApp(customer, { path: 'profile' });

  await page.getByRole('button', { name: 'Add one to get sign-in codes' }).click();
  await fillField(page, 'New e-mail', email);
  await pressButtons(page, 'Send code');
  await enterMailedCode(page, server, email);
  await fillField(page, 'Current password', customer.password);
  await pressButtons(page, 'Save');

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a phone-only account resets its password with a code from support', async ({ signIn, signUp, openApp }) => {
  const [customer, operator] = await Promise.all([signUp(), signIn('operator')]);
  const { code } = await operator.api.issueResetCode({ path: { id: customer.user.id } });
  const page = await openApp(null);

  await pressButtons(page, 'Sign in');
  await pressButtons(page, 'Forgot password?');
  await fillField(page, 'Phone number or e-mail', customer.identifier);
  await pressButtons(page, 'Send code');
  await fillField(page, 'Six-digit code', code);
  await fillField(page, 'New password', 'battery staple');
  await pressButtons(page, 'Save and sign in');

  await expectSignedIn(page);
});

test("an applicant's app follows a rejection and an approval by itself", async ({ signIn, signUp, openApp }) => {
  const [courier, operator] = await Promise.all([signUp('courier'), signIn('operator')]);
  const courierPage = await openApp(courier);
  const operatorPage = await openApp(operator, { path: `people/${courier.user.id}` });
  await expect(courierPage.getByText('We are reviewing your application')).toBeVisible();

  await pressButtons(operatorPage, 'Reject');
  await operatorPage.getByRole('radio', { name: 'Some of your details are missing' }).click();
  await pressButtons(operatorPage, 'Reject application');
  await pressButtons(courierPage, 'Send again');
  await pressButtons(operatorPage, 'Approve');
  await pressButtons(operatorPage, 'Approve application');

  await expect(courierPage.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test("a suspended customer's app shows the reason by itself", async ({ signIn, signUp, openApp }) => {
  const [customer, operator] = await Promise.all([signUp(), signIn('operator')]);
  const page = await openApp(customer);
  await expectSignedIn(page);

  await operator.api.suspendUser({ path: { id: customer.user.id }, body: { note: 'Abusive messages' } });

  await expect(page.getByText('Abusive messages')).toBeVisible();
});

test('a pending top-up blocks deletion until it is rejected', async ({ signIn, signUp, openApp }) => {
  const [customer, operator] = await Promise.all([signUp(), signIn('operator')]);
  const topup = await customer.api.createTopup({ body: { amount: 50_000, method: 'bank_transfer', bankCode: '014' } });
  const page = await openApp(customer, { path: 'settings/delete-account' });
  await expect(page.getByText('Rp50,000 is pending')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await operator.api.rejectTopup({ path: { id: topup.id }, body: { note: 'No transfer arrived' } });
  await pressButtons(page, 'Delete my account');
  await pressButtons(page, 'Delete for good');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
});
