import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';
import { t } from 'i18next';
import { PDFDocument } from 'pdf-lib';

import { createTestPdf, showText } from '../dev/testing/handwrittenPdf';
import { createScan } from '../dev/testing/scannedPages';
import { extractWithPoppler, getDarkestValue, renderWithPoppler } from '../dev/testing/writtenPdf';
import type { Point } from '../src/domain/geometry';
import {
  chooseFiles,
  getButton,
  goOffline,
  importFile,
  launchApp,
  openTab,
} from './support/actions';
import { exportAs, shareExport } from './support/exporting';
import { createFilePayload, type FilePayload } from './support/files';
import { expect, test } from './support/fixtures';
import {
  confirmSave,
  drawSignature,
  getCenter,
  getPageCell,
  holdAndDrag,
  openDocumentTool,
  openTool,
} from './support/pdfTools';

async function createPdf(title: string, pageTexts: string[]): Promise<FilePayload> {
  const pages = pageTexts.map((text) => ({ content: showText(text, 60, 740) }));
  return createFilePayload(`${title}.pdf`, await createTestPdf(...pages));
}

async function exportPdf(page: Page): Promise<Uint8Array> {
  await getButton(page, t('common.export')).click();
  await exportAs(page, 'pdf');
  return (await shareExport(page)).bytes;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await goOffline(page);
});

test('offline, two PDFs are merged, rotated, shortened and watermarked', async ({ page }) => {
  await openTab(page, t('common.pdfTools'));
  await openTool(page, 'merge');
  const pdfs = [
    await createPdf('Lease', ['Alpha', 'Bravo']),
    await createPdf('Annex', ['Charlie', 'Delta']),
  ];
  await chooseFiles(page, getButton(page, t('tools.importPdf')), pdfs);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await getButton(page, t('common.continue')).click();
  await getButton(page, t('tools.merge')).click();
  await confirmSave(page);

  await openDocumentTool(page, 'rotate');
  await getPageCell(page, 2).click();
  await getButton(page, t('tools.rotate')).click();
  await getPageCell(page, 2).click();
  await getPageCell(page, 3).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('tools.saveChanges')).click();
  await confirmSave(page);

  await openDocumentTool(page, 'watermark');
  await page.getByRole('textbox').fill('DRAFT');
  await getButton(page, t('tools.addWatermark')).click();
  await confirmSave(page);

  const bytes = await exportPdf(page);
  const pageTexts = execFileSync('pdftotext', ['-raw', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  })
    .split('\f')
    .slice(0, -1);
  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pageTexts.map((text) => text.replace(/\s/g, ''))).toEqual([
    'AlphaDRAFT',
    'BravoDRAFT',
    'DeltaDRAFT',
  ]);
  expect(pages.map((pdfPage) => pdfPage.getRotation().angle)).toEqual([0, 90, 0]);
});

test('offline, a drawn signature is exported where it was placed', async ({ page }) => {
  await importFile(page, await createPdf('Lease', ['Alpha']));
  await openDocumentTool(page, 'sign');
  await expect(page.getByText(t('tools.imageNotice'))).toBeVisible();
  await drawSignature(page);
  await getButton(page, t('common.continue')).click();

  const signature = page.getByRole('img', { name: t('tools.placedSignature') });
  const start = await getCenter(signature);
  const paper = (await page
    .getByRole('img', { name: t('common.pageNumber', { number: 1 }) })
    .last()
    .boundingBox())!;
  await holdAndDrag(page, start, [paper.x + 0.25 * paper.width, paper.y + 0.5 * paper.height]);
  await page.mouse.up();
  const box = (await signature.boundingBox())!;
  const handle: Point = [box.x + box.width - 8, box.y + box.height - 8];
  await holdAndDrag(page, handle, [handle[0] - 20, handle[1]]);
  await page.mouse.up();
  expect((await signature.boundingBox())!.width).toBeLessThan(box.width - 25);
  await getButton(page, t('tools.addSignature')).click();
  await confirmSave(page);

  // The page is 600 by 800 points, so the signature is centered on (150, 400).
  const image = await renderWithPoppler(await exportPdf(page));
  expect(getDarkestValue(image, [110, 380, 190, 420])).toBeLessThan(100);
  expect(getDarkestValue(image, [0, 470, 600, 800])).toBe(255);
  expect(getDarkestValue(image, [290, 100, 600, 800])).toBe(255);
});

test('a page is dragged through a long document, and the earlier version is restored', async ({
  page,
}) => {
  const pageTexts = Array.from({ length: 200 }, (_, index) => `Clause ${index + 1}`);
  const firstId = await importFile(page, await createPdf('Contract', pageTexts));
  await openDocumentTool(page, 'reorder');
  const cells = page.getByRole('checkbox');
  const [x, y] = await getCenter(cells.first());
  expect(await cells.count()).toBeLessThan(60);

  await holdAndDrag(page, [x, y], await getCenter(cells.nth(2)));
  await page.mouse.up();
  await expect(cells.nth(2)).toHaveAccessibleName(t('common.pageNumber', { number: 1 }));
  await getButton(page, t('common.undo')).click();
  await expect(getButton(page, t('tools.saveChanges'))).toBeDisabled();

  const [, toolbarY] = await getCenter(getButton(page, t('tools.moveLater')));
  await holdAndDrag(page, [x, y], [x, toolbarY - 50]);
  await expect(getPageCell(page, 30)).toBeInViewport();
  await page.mouse.up();
  await getButton(page, t('tools.saveChanges')).click();
  await page.getByRole('radio', { name: t('tools.newVersionDescription') }).click();
  await confirmSave(page);
  const exportedTexts = extractWithPoppler(await exportPdf(page))
    .split('\f')
    .map((text) => text.trim());
  expect(exportedTexts.indexOf('Clause 1')).toBeGreaterThan(20);

  await page.goBack();
  await getButton(page, t('common.more')).click();
  await getButton(page, t('document.earlierVersions')).click();
  await getButton(page, t('tools.restore')).click();
  await page.waitForURL(`/documents/${firstId}`);
});

test('offline, pictures become a PDF that is split and searched', async ({ page }) => {
  await openTab(page, t('common.pdfTools'));
  await openTool(page, 'imagesToPdf');
  const pictures = [await createScan(['Alpha lease']), await createScan(['Bravo annex'])];
  const files = pictures.map((bytes, index) => createFilePayload(`${index}.png`, bytes));
  await chooseFiles(page, getButton(page, t('tools.choosePhotos')), files);
  await getPageCell(page, 2).click();
  await getButton(page, t('tools.moveEarlier')).click();
  await getButton(page, t('tools.createPdf')).click();
  await page.getByRole('textbox').fill('Photos');
  await confirmSave(page);

  await openDocumentTool(page, 'split');
  await page.getByRole('textbox').fill('1, 2');
  await getButton(page, t('tools.split')).click();
  await getButton(page, t('common.save')).click();
  await getButton(page, /^Photos \(Page 1\)/).click();

  await openDocumentTool(page, 'search');
  await page.getByRole('searchbox').last().fill('bravo');
  await expect(page.getByText(t('document.matchPosition', { number: 1, total: 1 }))).toBeVisible();
  await page.goBack();
  await openTool(page, 'pdfToImages');
  await expect(
    page.getByRole('radio', { name: t('export.formats.jpg'), exact: true }),
  ).toBeChecked();
});
