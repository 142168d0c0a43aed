import type { Page } from '@playwright/test';

import {
  chooseFiles,
  downloadFile,
  getButton,
  importFile,
  launchApp,
  SAMPLE_PDF_PATH,
} from './support/actions';
import { createFilePayload } from './support/files';
import { expect, test } from './support/fixtures';
import {
  createTextFile,
  getEditor,
  getNextWarningButton,
  getPair,
  getRetranslateButton,
  selectLeadingText,
  translateAndOpenReview,
} from './support/review';
import { getBalanceChip, getStartButton, openTranslateSetup } from './support/translation';

test.afterEach(({ backend }) => backend.fakeModel.setBehavior({}));

async function openParagraphs(page: Page, paragraphs: string[]): Promise<void> {
  await launchApp(page);
  await importFile(page, createTextFile('Lease.txt', [paragraphs.join('\n\n')]));
  await translateAndOpenReview(page, 'es');
}

test('a date that the model changed is flagged, and the original is one tap away', async ({
  page,
  backend,
}) => {
  backend.fakeModel.setBehavior({ altersDates: true });
  await launchApp(page);
  await importFile(page, SAMPLE_PDF_PATH);
  await translateAndOpenReview(page, 'es');

  await getNextWarningButton(page, 1).click();
  await expect(page.getByText('This date differs from the original')).toBeInViewport();
  await expect(getButton(page, 'Keep as is')).toBeInViewport();
  await expect(page.getByRole('img', { name: 'On the original page' })).toBeVisible();
  const pair = getPair(page, 'is due on 12/03/2024');
  await expect(pair).toHaveAccessibleName(/12\/04\/2024/);

  await getButton(page, 'Use the original').click();
  await expect(pair).toHaveAccessibleName(/12\/03\/2024.*12\/03\/2024/);
  await expect(getNextWarningButton(page, 1)).toBeHidden();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Keep as is').click();
  await expect(getNextWarningButton(page, 1)).toBeHidden();
  await expect(pair).toHaveAccessibleName(/12\/04\/2024/);

  await getButton(page, 'View page').click();
  await expect(page.getByRole('img', { name: 'Translated page 1' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page).not.toHaveURL(/\/documents\//);
});

test('re-translating a sentence changes only that sentence, for the estimated cost', async ({
  page,
}) => {
  const [firstSentence, secondSentence] = ['El inquilino paga.', ' El casero repara.'];
  await openParagraphs(page, ['The tenant pays. The landlord repairs.', 'Pets are allowed.']);
  const otherText = await getPair(page, 'Pets are allowed.').textContent();
  await getPair(page, 'The tenant pays.').click();
  await getEditor(page).fill(firstSentence + secondSentence);

  await selectLeadingText(page, firstSentence.length);
  await getRetranslateButton(page).click();
  await expect(page.getByText('Only this selection changes.')).toBeVisible();
  await page.getByRole('radio', { name: 'Legal/Business' }).click();
  const sentRequest = page.waitForRequest(
    (request) => request.url().endsWith('/v1/jobs') && request.method() === 'POST',
  );
  await getRetranslateButton(page).click();

  expect((await sentRequest).postDataJSON()).toMatchObject({
    mode: 'legal_business',
    maxOpsCharged: 1,
    blocks: [{ text: firstSentence }],
  });
  await expect(page.getByText('Re-translated. You can undo this.')).toBeVisible();
  await expect(getEditor(page)).toHaveValue(/^(?!El inquilino paga).+ El casero repara\.$/);
  await expect(getPair(page, 'Pets are allowed.')).toHaveText(otherText!);

  await getButton(page, 'Undo').click();
  await expect(getEditor(page)).toHaveValue(firstSentence + secondSentence);
  await launchApp(page);
  await expect(getBalanceChip(page, 'free', 3)).toBeVisible();
});

test('typed text survives a kill, and a far match is found and replaced', async ({ page }) => {
  const paragraphs = Array.from({ length: 200 }, (_, index) => `Rule ${1000 + index}.`);
  await openParagraphs(page, paragraphs);
  await getPair(page, 'Rule 1000.').click();
  await getEditor(page).fill('Norma 7.');
  await expect(getNextWarningButton(page, 1)).toBeVisible();
  await page.reload();
  await expect(getPair(page, 'Norma 7.')).toBeVisible();

  await getButton(page, 'Find and replace').click();
  await page.getByRole('searchbox').fill('1150');
  await expect(getPair(page, 'Rule 1150.')).toBeInViewport();
  await getButton(page, 'Replace').click();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('1150 bis');
  await getButton(page, 'All').click();
  await expect(getPair(page, '1150 bis')).toBeInViewport();

  await expect(async () => {
    await page.mouse.move(200, 300);
    await page.mouse.wheel(0, -500);
    await expect(getPair(page, 'Rule 1090.')).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a paragraph that a job missed is marked, and Retry translates it', async ({
  page,
  backend,
}) => {
  backend.fakeModel.setBehavior({ dropsSegmentContaining: 'Pets' });
  await launchApp(page);
  await importFile(
    page,
    createTextFile('Lease.txt', ['The tenant pays.', '', 'Pets are allowed.']),
  );
  await openTranslateSetup(page, 'es');
  await getStartButton(page, 1).click();
  await getButton(page, 'Review').click();
  await expect(page.getByText('Not translated', { exact: true })).toBeVisible();

  backend.fakeModel.setBehavior({});
  await getButton(page, /^Retry/).click();
  await expect(getPair(page, 'Pets are allowed.')).toBeVisible();
  await expect(page.getByText('Partly translated')).toBeHidden();
});

test('a glossary saved by a spreadsheet is imported, edited and exported', async ({ page }) => {
  const csv = Buffer.from(
    'Lease terms;\r\nEnglish;Spanish\r\n;\r\nnotice;notificación\r\n',
    'latin1',
  );
  await page.goto('/glossaries');
  await chooseFiles(page, getButton(page, 'Import CSV'), createFilePayload('Leases.csv', csv));
  await getButton(page, 'Import').click();
  await getButton(page, 'Leases, 1 term').click();
  await getButton(page, 'Add term').click();
  await page.getByRole('textbox', { name: 'Term', exact: true }).fill('=rent');
  await page.getByRole('textbox', { name: 'Always translate as' }).fill('renta');
  await getButton(page, 'Save').click();
  await expect(getButton(page, '=rent, renta')).toBeVisible();

  await getButton(page, 'More actions').click();
  const { name, bytes } = await downloadFile(page, getButton(page, 'Export CSV'));
  expect(name).toBe('Leases.csv');
  expect(bytes.toString()).toBe(
    '\ufeff"source","target"\r\n"notice","notificación"\r\n"\'=rent","renta"\r\n',
  );
});

test('a glossary with swapped columns is corrected before it is stored', async ({ page }) => {
  await page.goto('/glossaries');
  const file = createTextFile('Leases.csv', ['piso,flat', 'piso,apartment']);
  await chooseFiles(page, getButton(page, 'Import CSV'), file);
  await getButton(page, 'Swap columns').click();
  await getButton(page, 'Import').dblclick();

  await page.getByRole('button', { name: 'Leases, 2 terms' }).click();
  await expect(getButton(page, 'flat, piso')).toBeVisible();
  await expect(getButton(page, 'apartment, piso')).toBeVisible();
});
