/** The shipped engine page, loaded from a file:// address with the network off. */
import { expect, test } from '@playwright/test';
import type { WebWorker } from 'puppeteer-core';

import { startChromiumEngine, type ChromiumEngine } from '../dev/node/chromiumEngine';
import { createNodeWorkflowContext } from '../dev/node/nodeWorkflowContext';
import { ENGINE_JOBS } from '../dev/testing/engineJobs';
import { createScan, SCAN_PAGE_SIZE } from '../dev/testing/scannedPages';
import { retryAfterEngineRestart } from '../src/workflows/engineDocuments';

const SCANNED_TEXT = 'The tenant pays the rent every month.';

let chromiumEngine: ChromiumEngine;

test.beforeEach(async () => {
  chromiumEngine = await startChromiumEngine({ recordsNetwork: true });
  await chromiumEngine.page.setOfflineMode(true);
});

test.afterEach(() => chromiumEngine.close());

test('runs every kind of job without a network request', async () => {
  const requestedUrls: string[] = [];
  chromiumEngine.page.on('request', (request) => requestedUrls.push(request.url()));
  const context = await createNodeWorkflowContext({ engine: chromiumEngine.engine });

  for (const [name, runJob] of Object.entries(ENGINE_JOBS))
    await test.step(name, () => runJob(context));

  expect(requestedUrls.filter((url) => !/^(blob|file):/.test(url))).toEqual([]);
});

/** Recognizes a page, and calls `interrupt` once its worker has started. */
async function recognizeWithInterruption(
  interrupt: (worker: WebWorker) => Promise<unknown>,
): Promise<{ text: string; attemptCount: number }> {
  const { engine, page } = chromiumEngine;
  const imageBytes = await createScan([SCANNED_TEXT]);
  const interruption = new Promise<WebWorker>((resolve) =>
    page.once('workercreated', resolve),
  ).then(interrupt);
  let attemptCount = 0;
  const { blocks } = await retryAfterEngineRestart(() => {
    attemptCount += 1;
    return engine.call('ocr.recognizePage', {
      imageBytes,
      pageSize: SCAN_PAGE_SIZE,
      language: 'en',
    });
  });
  await interruption;
  return { text: blocks[0].text, attemptCount };
}

test('repeats a job whose worker crashed', async () => {
  const result = await recognizeWithInterruption(async (worker) => {
    // A worker is announced before its global scope is complete.
    await expect.poll(() => worker.evaluate(() => typeof reportError)).toBe('function');
    // The worker is terminated before it can answer.
    await worker.evaluate(() => reportError(new Error('Out of memory'))).catch(() => undefined);
  });

  expect(result).toEqual({ text: SCANNED_TEXT, attemptCount: 2 });
});

test('repeats a job whose page was reloaded', async () => {
  const result = await recognizeWithInterruption(() => chromiumEngine.page.reload());

  expect(result).toEqual({ text: SCANNED_TEXT, attemptCount: 2 });
});
