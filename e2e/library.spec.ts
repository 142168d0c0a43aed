import { readFileSync } from 'node:fs';

import {
  getButton,
  importFile,
  launchApp,
  openTab,
  pickFiles,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
} from './support/actions';
import { createEncryptedPdf, createFilePayload } from './support/files';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => launchApp(page));

test('a fresh install shows the empty Library and 5 free operations', async ({ page }) => {
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(getButton(page, '5 free')).toBeVisible();
});

test('a damaged file gets a message and leaves no document', async ({ page }) => {
  await pickFiles(
    page,
    createFilePayload('Contract.pdf', readFileSync(SAMPLE_PDF_PATH).subarray(0, 300)),
  );

  await expect(page.getByText('This file is damaged')).toBeVisible();
  await openTab(page, 'Library');
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('a protected PDF opens once its password is entered', async ({ page }) => {
  await pickFiles(
    page,
    createFilePayload('Letter.pdf', createEncryptedPdf(SAMPLE_PDF_PATH, 'secret')),
  );

  await page.getByLabel('Password').fill('secret');
  await getButton(page, 'Unlock').click();

  await expect(page.getByRole('heading', { name: 'Letter' })).toBeVisible();
});

test('a search after a restart finds the text and opens the page with the match', async ({
  page,
}) => {
  await importFile(page, SAMPLE_PDF_PATH);
  await launchApp(page);

  await page.getByRole('searchbox').fill('PREMIUM OF');
  await page.getByText(/The premium of/).click();

  await expect(page.getByTestId('search-highlight').first()).toBeVisible();
});

test('deleting a document from its own screen returns to the Library', async ({ page }) => {
  await importFile(page, SAMPLE_DOCX_PATH);

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Delete this document?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('deleting all data also clears the names of imported files', async ({ page }) => {
  await pickFiles(
    page,
    ['Lease.txt', 'Will.txt'].map((name) =>
      createFilePayload(name, Buffer.from('The rent is due.')),
    ),
  );
  await expect(page.getByRole('button', { name: 'Open', exact: true })).toHaveCount(2);

  await openTab(page, 'Settings');
  await getButton(page, 'Delete all data').click();
  await getButton(page, 'Delete everything').click();

  await openTab(page, 'Import');
  await expect(page.getByText('Will.txt')).toHaveCount(0);
});

test('choosing Arabic mirrors the interface', async ({ page }) => {
  await openTab(page, 'Settings');

  await getButton(page, 'Same as phone').click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  const libraryTab = await page.getByRole('tab', { name: 'المكتبة' }).boundingBox();
  expect(libraryTab?.x).toBeGreaterThan(page.viewportSize()!.width / 2);
});
