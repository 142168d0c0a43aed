import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { t } from 'i18next';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import {
  chooseFiles,
  getButton,
  goBack,
  openTab,
  pressButton,
  SAMPLE_PDF_PATH,
  SAMPLE_PHOTO_PATHS,
} from '../support/actions';
import { createFilePayload, type FilePayload } from '../support/files';
import { expect } from '../support/fixtures';
import {
  confirmSave,
  drawSignature,
  getPageCell,
  openDocumentTool,
  openTool,
} from '../support/pdfTools';
import { captureScreens } from './capture';

const LONG_TITLE = 'Home insurance renewal with the schedule, the photographs and all the annexes';

/** Eight pages with a large picture, and a signature field that holds a certificate signature. */
async function createSignedReport(): Promise<FilePayload> {
  const sample = await PDFDocument.load(readFileSync(SAMPLE_PDF_PATH));
  const report = await PDFDocument.create();
  for (const page of await report.copyPages(sample, [0, 1, 0, 1, 0, 1, 0, 1])) report.addPage(page);
  const photo = await report.embedJpg(new Uint8Array(readFileSync(SAMPLE_PHOTO_PATHS[0])));
  report.getPage(3).drawImage(photo, { x: 200, y: 80, ...photo.scaleToFit(200, 240) });
  const field = { FT: 'Sig', T: PDFString.of('Insurer'), V: { ByteRange: [0, 1, 2, 3] } };
  report.catalog.set(PDFName.of('AcroForm'), report.context.obj({ Fields: [field] }));
  return createFilePayload(
    `${LONG_TITLE}.pdf`,
    await report.save({ updateFieldAppearances: false }),
  );
}

async function discardAndGoBack(page: Page): Promise<void> {
  await goBack(page);
  await pressButton(page, t('recognition.discard'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

captureScreens('PDF tools for pages', async (page, capture) => {
  await openTab(page, t('common.pdfTools'));
  await capture('tools');
  await openTool(page, 'merge');
  await capture('tools-no-documents');
  const sample = createFilePayload('Insurance renewal.pdf', readFileSync(SAMPLE_PDF_PATH));
  await chooseFiles(page, getButton(page, t('tools.importPdf')), [
    sample,
    await createSignedReport(),
  ]);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await capture('tools-merge-choose');
  await pressButton(page, t('common.continue'));
  await capture('tools-merge-order');
  await goBack(page);
  await goBack(page);

  await openTool(page, 'reorder');
  await capture('tools-choose');
  await page.getByRole('button', { name: LONG_TITLE }).click();
  await capture('tools-pages');
  await getPageCell(page, 2).click();
  await pressButton(page, t('tools.rotate'));
  await getPageCell(page, 3).click();
  await capture('tools-pages-selected');
  await goBack(page);
  await capture('tools-discard');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('tools.saveChanges'));
  await expect(page.getByText(t('tools.certificateTitle'))).toBeVisible();
  await capture('tools-save-certificate');
  await page.getByRole('radio', { name: t('tools.newVersionDescription') }).click();
  await pressButton(page, t('tools.saveAnyway'));
  await page.waitForURL(/\/documents\/[^/]+$/);

  await pressButton(page, t('common.pdfTools'));
  await capture('tools-document');
  await openTool(page, 'compress');
  await expect(page.getByText(t('tools.sizeAfter'), { exact: true })).toBeVisible();
  await capture('tools-compress');
  await goBack(page);
  await openTool(page, 'split');
  await page.getByRole('textbox').fill('1-3, 12');
  await capture('tools-split-error');
  await page.getByRole('textbox').fill('1-3, 5, 6-8');
  await capture('tools-split');
  await discardAndGoBack(page);
  await goBack(page);

  await pressButton(page, t('common.more'));
  await pressButton(page, t('document.earlierVersions'));
  await capture('tools-versions');
  await pressButton(page, t('tools.deleteVersion'));
  await pressButton(page, t('common.delete'));
  await expect(page.getByText(t('tools.noVersionsTitle'))).toBeVisible();
  await capture('tools-versions-empty');
});

captureScreens('PDF tools for marks and pictures', async (page, capture) => {
  await openTab(page, t('common.pdfTools'));
  await openTool(page, 'watermark');
  await chooseFiles(page, getButton(page, t('tools.importPdf')), SAMPLE_PDF_PATH);
  await expect(
    page.getByRole('img', { name: t('common.pageNumber', { number: 1 }) }).first(),
  ).toBeVisible();
  await capture('tools-watermark');
  await pressButton(page, t('tools.addWatermark'));
  await capture('tools-save');
  await confirmSave(page);

  await openDocumentTool(page, 'sign');
  await capture('tools-sign-empty');
  await drawSignature(page);
  await capture('tools-sign-draw');
  await pressButton(page, t('common.continue'));
  await expect(page.getByRole('img', { name: t('tools.placedSignature') })).toBeVisible();
  await capture('tools-sign-place');
  await goBack(page);
  await capture('tools-sign-saved');
  for (let count = 0; count < 3; count++) await goBack(page);

  await openTool(page, 'imagesToPdf');
  await capture('tools-images-empty');
  await chooseFiles(page, getButton(page, t('tools.choosePhotos')), SAMPLE_PHOTO_PATHS);
  await getPageCell(page, 3).click();
  await capture('tools-images');
  await discardAndGoBack(page);

  await openTab(page, t('common.settings'));
  await pressButton(page, t('settings.signatures'));
  await capture('signatures');
});
