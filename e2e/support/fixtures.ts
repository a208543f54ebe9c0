import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Role } from '../../mobile/src/services/api/generated';
import { signInSeededAccount, signUpAccount, type Account, type SignUpRole } from './accounts';
import { openAppPage, type AppOptions } from './appPage';
import { FIRST_API_PORT } from './ports';
import { startApiServer, type ApiServer } from './server';

const SERVER_START_TIMEOUT_MS = 240_000;

type TestFixtures = {
  /** Signs in an account of backend/dev/accounts.json through the API. Index 0 is the role's main account. */
  signIn: (role: Role, index?: number) => Promise<Account>;
  signUp: (role?: SignUpRole, name?: string) => Promise<Account>;
  /** Opens the app as `account`, or signed out for null. A console error or warning fails the test. */
  openApp: (account: Account | null, options?: AppOptions) => Promise<Page>;
};

export const test = baseTest.extend<TestFixtures, { server: ApiServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture dependencies from this pattern.
    async ({}, use, { parallelIndex }) => {
      const server = await startApiServer(FIRST_API_PORT + parallelIndex);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  signIn: ({ server }, use) => use((role, index = 0) => signInSeededAccount(server.url, role, index)),

  signUp: ({ server }, use) => use((role = 'customer', name = 'Dewi Lestari') => signUpAccount(server.url, role, name)),

  openApp: async ({ browser, server }, use, testInfo) => {
    const outputOffset = server.getOutput().length;
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    const onConsoleProblem = (text: string) => consoleProblems.push(text);
    await use(async (account, options = {}) => {
      const page = await openAppPage(
        browser,
        { apiPort: server.port, token: account?.token, onConsoleProblem },
        options,
      );
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    await testInfo.attach('server output', { body: server.getOutput().slice(outputOffset) });
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});

export { expect };
