import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import type { FullResult, Reporter, TestCase, TestError, TestResult } from '@playwright/test/reporter';

import { writeContactSheets } from './contactSheets';
import { OUTPUT_DIRECTORY } from './output';

function getAnnotations(test: TestCase, type: 'screenshot' | 'finding'): string[] {
  return test.annotations.flatMap((annotation) => (annotation.type === type ? (annotation.description ?? []) : []));
}

/** Prints each capture's result, writes the contact sheets and findings.txt, and fails a run that has a finding. */
export default class ScreenshotReporter implements Reporter {
  private readonly screenshotPaths: string[] = [];
  private readonly titlesByFinding = new Map<string, string[]>();

  onTestEnd(test: TestCase, { errors }: TestResult): void {
    const errorMessages = errors.map(({ message = '' }) => stripVTControlCharacters(message));
    const findings = new Set([...errorMessages, ...getAnnotations(test, 'finding')]);
    console.log(findings.size === 0 ? 'ok    ' : 'FAILED', test.title);
    for (const finding of findings) {
      console.error(finding);
      this.titlesByFinding.set(finding, [...(this.titlesByFinding.get(finding) ?? []), test.title]);
    }
    this.screenshotPaths.push(...getAnnotations(test, 'screenshot'));
  }

  onError(error: TestError): void {
    console.error(error.stack ?? error.message);
  }

  async onEnd({ status }: FullResult): Promise<Pick<FullResult, 'status'>> {
    if (this.screenshotPaths.length > 0) await this.writeOutput();
    const findingCount = this.titlesByFinding.size;
    console.log(`\n${this.screenshotPaths.length} screenshots and ${findingCount} findings in ${OUTPUT_DIRECTORY}`);
    return { status: findingCount > 0 ? 'failed' : status };
  }

  private async writeOutput(): Promise<void> {
    const paragraphs = [...this.titlesByFinding].map(([finding, titles]) => `${finding}\n  in ${titles.join(', ')}\n`);
    writeFileSync(path.join(OUTPUT_DIRECTORY, 'findings.txt'), paragraphs.join('\n'));
    const groupNames = this.screenshotPaths.map((filePath) => path.basename(path.dirname(filePath)));
    await writeContactSheets([...new Set(groupNames)]);
  }
}
