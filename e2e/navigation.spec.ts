import { expect, test } from './support/fixtures';

const TABS_BY_ROLE = [
  ['customer', ['Home', 'Orders', 'Wallet', 'Profile']],
  ['partner', ['Incoming', 'Board', 'Earnings', 'Shop', 'Profile']],
  ['courier', ['Jobs', 'Active', 'Earnings', 'Profile']],
  ['operator', ['Queue', 'Orders', 'People', 'Reports', 'Profile']],
] as const;

for (const [role, tabNames] of TABS_BY_ROLE) {
  test(`the ${role} can open each of the role's tabs`, async ({ signIn, openApp }) => {
    const page = await openApp(await signIn(role));

    for (const name of tabNames) {
      const tab = page.getByRole('tablist').last().getByRole('tab', { name });
      await tab.click();
      await expect(tab).toHaveAttribute('aria-selected', 'true');
    }
  });
}
