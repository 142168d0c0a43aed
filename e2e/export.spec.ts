import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { convertWithLibreOffice, readTextWithPoppler } from '../dev/testing/independentReaders';
import { getButton, goOffline, importFile, launchApp, SAMPLE_DOCX_PATH } from './support/actions';
import { chooseOption, exportAs, shareExport, translateAndOpenExport } from './support/exporting';
import { createFilePayload } from './support/files';
import { expect, test } from './support/fixtures';
import { getBalanceChip } from './support/translation';

const TABLE_AMOUNTS = ['420.00', '2,520.00', '185.50', '1,113.00', '240.00', '480.00'];

function readDocumentXml(docxBytes: Uint8Array): string {
  return strFromU8(unzipSync(docxBytes)['word/document.xml']);
}

function listNumbers(documentXml: string): string[] {
  const text = documentXml.replaceAll('</w:p>', '\n').replace(/<[^>]*>/g, '');
  return (text.match(/\d+(?:[.,/]\d+)*/g) ?? []).sort();
}

async function openArabicExport(page: Page): Promise<void> {
  await launchApp(page);
  await importFile(page, SAMPLE_DOCX_PATH);
  await translateAndOpenExport(page, 'ar');
}

test('a Word file with a table becomes an editable, mirrored Arabic file with the same numbers', async ({
  page,
}, testInfo) => {
  await openArabicExport(page);
  await goOffline(page);
  await expect(page.getByText('Layout is kept')).toBeVisible();
  await page.getByLabel('File name').fill('عرض سعر');
  await exportAs(page, 'docx');
  const { name, bytes } = await shareExport(page);
  expect(name).toBe('عرض سعر.docx');

  const documentXml = readDocumentXml(bytes);
  const arabicParagraphs = documentXml
    .split('</w:p>')
    .filter((xml) => /\p{Script=Arabic}/u.test(xml));
  expect(arabicParagraphs.length).toBeGreaterThan(10);
  expect(arabicParagraphs.filter((xml) => !/<w:bidi[ /]/.test(xml))).toEqual([]);
  expect(listNumbers(documentXml)).toEqual(
    listNumbers(readDocumentXml(await readFile(SAMPLE_DOCX_PATH))),
  );

  const docxPath = testInfo.outputPath('quote.docx');
  await writeFile(docxPath, bytes);
  await convertWithLibreOffice([docxPath], 'pdf', path.dirname(docxPath));
  const shownText = await readTextWithPoppler(testInfo.outputPath('quote.pdf'), '-layout');
  const shownAmounts = shownText
    .match(/[\d,]+\.\d\d/g)
    ?.filter((amount) => TABLE_AMOUNTS.includes(amount));
  // From left to right, each row now shows its amount before its unit price.
  expect(shownAmounts).toEqual(['2,520.00', '420.00', '1,113.00', '185.50', '480.00', '240.00']);
});

test('an exact-layout PDF is opt-in, costs one operation and needs a connection', async ({
  page,
}) => {
  await openArabicExport(page);
  await chooseOption(page, 'Searchable PDF');
  await expect(page.getByText('Layout is rebuilt')).toBeVisible();
  await page.getByRole('switch').click();
  await exportAs(page, 'pdf');
  expect((await shareExport(page)).bytes.subarray(0, 5).toString()).toBe('%PDF-');

  await getButton(page, 'Back').click();
  await goOffline(page);
  await expect(getButton(page, 'Needs connection')).toBeDisabled();
  await launchApp(page);
  await expect(getBalanceChip(page, 'free', 3)).toBeVisible();
});

test('a web page is exported in each rebuilt format without running a script or loading anything', async ({
  page,
}) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await launchApp(page);
  const trackerUrl = new URL('/tracker', page.url()).href;
  const html = `<!DOCTYPE html><link rel="stylesheet" href="${trackerUrl}"><h1>Lease</h1><img src="${trackerUrl}"><script>fetch('${trackerUrl}')</script>`;
  await importFile(page, createFilePayload('lease.html', Buffer.from(html)));
  await getButton(page, 'Export').click();
  await getButton(page, 'Preview').click();
  await expect(page.getByRole('dialog').locator('img').first()).toBeAttached();
  await getButton(page, 'Back').click();

  for (const format of ['docx', 'xlsx', 'pptx', 'rtf', 'txt', 'png'] as const) {
    await exportAs(page, format);
    expect((await shareExport(page)).name).toBe(`lease.${format}`);
    await getButton(page, 'Back').click();
  }
  expect(requestedUrls).not.toContain(trackerUrl);
});
