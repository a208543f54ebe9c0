import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_HTML_LENGTH = 200;

/** Returns one line for each element with a serious or critical axe-core violation. Runs all rules by default. */
export async function findViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // AxeBuilder evaluates axeSource for each analysis, so an empty statement replaces it once axe-core is loaded.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode runs in the page itself instead of opening a second page for each analysis.
  const builder = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, preload: false });
  const { violations } = await (ruleIds ? builder.withRules(ruleIds) : builder).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html, any: [check] }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, MAX_HTML_LENGTH);
        return `axe ${id}: ${check?.message ?? help}: ${element}`;
      }),
    );
}
