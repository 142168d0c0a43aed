import type { Page } from '@playwright/test';
import { t } from 'i18next';

import {
  getButton,
  goOffline,
  importFile,
  launchApp,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
} from '../support/actions';
import {
  chooseOption,
  exportAs,
  startTranslationAndOpenExport,
  translateAndOpenExport,
} from '../support/exporting';
import { expect } from '../support/fixtures';
import { createLongTextFile, openTranslateSetup } from '../support/translation';
import { captureScreens } from './capture';

function waitForCover(page: Page, pageCount: number): Promise<void> {
  return expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(pageCount);
}

captureScreens('Export', async (page, capture, backend) => {
  await importFile(page, SAMPLE_PDF_PATH);
  await getButton(page, t('common.export')).click();
  await waitForCover(page, 1);
  await capture('export-original');
  await exportAs(page, 'jpg');
  await capture('export-ready-images');
  await getButton(page, t('common.done')).click();

  backend.fakeModel.setBehavior({ altersDates: true });
  await translateAndOpenExport(page, 'es');
  backend.fakeModel.setBehavior({});
  await chooseOption(page, t('common.bilingual'));
  await waitForCover(page, 2);
  await capture('export-bilingual');
  await getButton(page, t('export.preview')).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(2);
  await capture('export-preview');
  await getButton(page, t('common.back')).click();
  await exportAs(page, 'pptx');
  await capture('export-ready');

  await launchApp(page);
  await importFile(page, createLongTextFile(4));
  await openTranslateSetup(page, 'es');
  await getButton(
    page,
    t('translate.useRange', { range: t('translate.pageNumber', { first: 1 }) }),
  ).click();
  await startTranslationAndOpenExport(page);
  await exportAs(page, 'docx');
  await capture('export-ready-exceptions');

  await launchApp(page);
  await importFile(page, SAMPLE_DOCX_PATH);
  await translateAndOpenExport(page, 'ar');
  await waitForCover(page, 1);
  await capture('export-word');
  await chooseOption(page, t('export.formats.pdf'));
  await page.getByRole('switch').click();
  await goOffline(page);
  await page.getByLabel(t('export.fileName')).scrollIntoViewIfNeeded();
  await capture('export-exact-layout-offline');
});
