import path from 'node:path';

import { test } from '@playwright/test';

import type { Audience } from '../../../mobile/dev/browser/automation/types';
import { findViolations } from './accessibility';
import type { AppDriver } from './AppDriver';
import { prepareDirectory } from './output';
import { scrollContent } from './pageScripts';

const SCROLL_PAGE_COUNT = 0.85;
const MIN_SCROLLED_PAGE_COUNT = 0.06;

export type CaptureIdentity = { groupName: string; name: string; audience: Audience };

/** Saves the screenshots of one capture, and passes them and their findings to the reporter as annotations. */
export class Recorder {
  private readonly directory: string;

  constructor(
    private readonly app: AppDriver,
    private readonly identity: CaptureIdentity,
  ) {
    this.directory = prepareDirectory(identity.groupName, identity.name);
  }

  /** Also saves up to `maxScrollCount` lower parts of the screen, and then restores the scroll offset. */
  async saveState(state: string, maxScrollCount = 0): Promise<void> {
    await this.saveScreenshot(state);
    let totalPageCount = 0;
    for (let scrollCount = 1; scrollCount <= maxScrollCount; scrollCount++) {
      const pageCount = await this.app.page.evaluate(scrollContent, SCROLL_PAGE_COUNT);
      totalPageCount += pageCount;
      if (pageCount < MIN_SCROLLED_PAGE_COUNT) break;
      await this.saveScreenshot(`${state}-${scrollCount + 1}`);
    }
    if (totalPageCount > 0) await this.app.page.evaluate(scrollContent, -totalPageCount);
  }

  async saveFailure(): Promise<void> {
    await this.app.page.screenshot({ path: path.join(this.directory, `${this.identity.name}.failure.png`) });
  }

  async auditState(ruleIds?: string[]): Promise<void> {
    reportFindings(await findViolations(this.app.page, ruleIds));
  }

  private async saveScreenshot(state: string): Promise<void> {
    const { name } = this.identity;
    const filePath = path.join(this.directory, `${name}.${state}.png`);
    await this.app.saveScreenshot(filePath);
    test.info().annotations.push({ type: 'screenshot', description: filePath });
  }
}

/** The reporter fails the run for these. A failed test would restart the worker and reload its page. */
export function reportFindings(findings: string[]): void {
  test.info().annotations.push(...findings.map((description) => ({ type: 'finding', description })));
}
