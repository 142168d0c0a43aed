import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import type { Backend } from '../dev/scripts/backend';
import { BYTES_PER_MEGABYTE } from '../src/domain/limits';
import { getButton, importFile, launchApp, pickFiles, SAMPLE_PDF_PATH } from './support/actions';
import { createFilePayload, type FilePayload } from './support/files';
import { expect, test } from './support/fixtures';
import { translateAndOpenReview } from './support/review';
import { getBalanceChip, purchasePro, setBillingOutcome } from './support/translation';

const MILLISECONDS_PER_DAY = 86_400_000;

async function createLargePdf(megabytes: number): Promise<FilePayload> {
  const pdf = await PDFDocument.load(await readFile(SAMPLE_PDF_PATH));
  pdf.context.register(pdf.context.stream(randomBytes(megabytes * BYTES_PER_MEGABYTE)));
  return createFilePayload('Annual report.pdf', await pdf.save());
}

async function openPaywall(page: Page): Promise<void> {
  await launchApp(page);
  await getBalanceChip(page, 'free', 5).click();
  await getButton(page, 'See Twinleaf Pro').click();
}

async function setServerTime({ apiUrl }: Backend, timeMs: number): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ now: new Date(timeMs) }),
  });
  expect(response.ok).toBe(true);
}

test('a 20 MB PDF is refused on the free plan and accepted after a Pro purchase', async ({
  page,
}) => {
  await launchApp(page);
  await pickFiles(page, await createLargePdf(20));
  await expect(page.getByText(/over your plan’s limit of 10 MB/)).toBeVisible();

  await getButton(page, 'See Twinleaf Pro').click();
  await purchasePro(page);
  await getButton(page, 'Import now').click();
  await page.waitForURL(/\/documents\//);
  await launchApp(page);
  await expect(getButton(page, /^Annual report/)).toBeVisible();
  await expect(getBalanceChip(page, 'pro', 100)).toBeVisible();
});

test('a restore without a subscription says so', async ({ page }) => {
  await openPaywall(page);
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText(/no active Twinleaf Pro subscription/)).toBeVisible();
});

test('a cancelled purchase says that nothing was charged', async ({ page }) => {
  await openPaywall(page);
  await setBillingOutcome(page, 'cancel');
  await getButton(page, 'Continue with Yearly').click();
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
});

test('a purchase survives an unreachable server and a restart of the app', async ({
  page,
  backend,
}) => {
  await openPaywall(page);
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort('connectionrefused'));
  await getButton(page, 'Continue with Yearly').click();
  await expect(page.getByText('Your purchase is saved').last()).toBeVisible();
  await launchApp(page);
  await page.unrouteAll();

  await getBalanceChip(page, 'pro', 100).click();
  for (const text of ['Pro · Yearly', 'Next refill', 'Renewal', 'Monthly refill']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

test.describe('the yearly plan', () => {
  test.beforeEach(async ({ page }) => {
    await openPaywall(page);
    await purchasePro(page);
    await launchApp(page);
    await importFile(page, SAMPLE_PDF_PATH);
    await translateAndOpenReview(page, 'es');
    await launchApp(page);
    await expect(getBalanceChip(page, 'pro', 99)).toBeVisible();
  });

  // The worker's next test uses the same server.
  test.afterEach(({ backend }) => setServerTime(backend, Date.now()));

  test('refills to 100 operations after a month', async ({ page, backend }) => {
    await setServerTime(backend, Date.now() + 32 * MILLISECONDS_PER_DAY);
    await launchApp(page);
    await expect(getBalanceChip(page, 'pro', 100)).toBeVisible();
  });

  test('drops to the free plan after a year, and keeps the translation', async ({
    page,
    backend,
  }) => {
    await setServerTime(backend, Date.now() + 367 * MILLISECONDS_PER_DAY);
    await launchApp(page);
    await expect(getBalanceChip(page, 'free', 5)).toBeVisible();
    await expect(getButton(page, /^insurance-renewal.*Translated/)).toBeVisible();
  });
});
