import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FullConfig, FullResult, Reporter, Suite, TestCase } from '@playwright/test/reporter';

import { writeContactSheets } from './contactSheets';
import { OUTPUT_DIRECTORY } from './output';

function getAnnotations(test: TestCase, type: 'screenshot' | 'finding'): string[] {
  return test.annotations.flatMap((annotation) => (annotation.type === type ? (annotation.description ?? []) : []));
}

/** Lists each distinct finding once, followed by the captures that have it. */
function formatFindings(tests: TestCase[]): string {
  const findings = new Set(tests.flatMap((test) => getAnnotations(test, 'finding')));
  const paragraphs = [...findings].map((finding) => {
    const titles = tests.filter((test) => getAnnotations(test, 'finding').includes(finding)).map(({ title }) => title);
    return `${finding}\n  in ${titles.join(', ')}\n`;
  });
  return paragraphs.join('\n');
}

/** Writes the contact sheets and findings.txt, and fails a run that has a finding. */
export default class ScreenshotReporter implements Reporter {
  private tests: TestCase[] = [];

  onBegin(_config: FullConfig, suite: Suite): void {
    this.tests = suite.allTests();
  }

  onTestEnd(test: TestCase): void {
    for (const finding of new Set(getAnnotations(test, 'finding'))) console.error(finding);
  }

  async onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    const screenshots = this.tests.flatMap((test) => getAnnotations(test, 'screenshot'));
    const findings = formatFindings(this.tests);
    if (screenshots.length === 0 && !findings) return { status };

    writeFileSync(path.join(OUTPUT_DIRECTORY, 'findings.txt'), findings);
    await writeContactSheets([...new Set(screenshots.map((filePath) => path.basename(path.dirname(filePath))))]);
    console.log(`\n${screenshots.length} screenshots and their contact sheets are in ${OUTPUT_DIRECTORY}`);
    if (findings) console.error('The run FAILED. See findings.txt in that directory.');
    return { status: findings ? 'failed' : status };
  }
}
