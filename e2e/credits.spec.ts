import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { PDFDocument } from 'pdf-lib';

import { BYTES_PER_MEGABYTE } from '../src/domain/limits';
import { getButton, launchApp, pickFiles, SAMPLE_PDF_PATH } from './support/actions';
import { createFilePayload, type FilePayload } from './support/files';
import { expect, test } from './support/fixtures';
import { getBalanceChip, purchasePro, setBillingOutcome } from './support/translation';

async function createLargePdf(megabytes: number): Promise<FilePayload> {
  const pdf = await PDFDocument.load(await readFile(SAMPLE_PDF_PATH));
  pdf.context.register(pdf.context.stream(randomBytes(megabytes * BYTES_PER_MEGABYTE)));
  return createFilePayload('Annual report.pdf', await pdf.save());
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

test('a purchase survives an unreachable server and a restart of the app', async ({
  page,
  backend,
}) => {
  await launchApp(page);
  await getBalanceChip(page, 'free', 5).click();
  await getButton(page, 'See Twinleaf Pro').click();
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText(/no active Twinleaf Pro subscription/)).toBeVisible();
  await setBillingOutcome(page, 'cancel');
  await getButton(page, 'Continue with Yearly').click();
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();

  await setBillingOutcome(page, 'succeed');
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
