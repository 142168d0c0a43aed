import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { t } from 'i18next';

import type { Backend } from '../../dev/scripts/backend';
import type { LanguageCode } from '../../src/domain/languages';
import {
  getButton,
  importFile,
  openTab,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
  SAMPLE_PHOTO_PATHS,
  waitForRecognition,
} from './actions';
import { createFilePayload } from './files';
import { expect } from './fixtures';
import { translateAndOpenReview } from './review';
import { getBalanceChip, purchasePro } from './translation';

export async function returnToLibrary(page: Page): Promise<void> {
  while (page.url().includes('/documents/')) {
    const url = page.url();
    await getButton(page, t('common.back')).click();
    await expect(page).not.toHaveURL(url);
  }
  await openTab(page, t('common.library'));
}

async function importAndTranslate(
  page: Page,
  name: string,
  filePath: string,
  targetLanguage: LanguageCode,
): Promise<void> {
  await importFile(page, createFilePayload(name, readFileSync(filePath)));
  await waitForRecognition(page);
  await translateAndOpenReview(page, targetLanguage);
  await returnToLibrary(page);
}

/** Starts on an empty Library. Buys Pro and translates the samples; the PDF gets one warning. */
export async function createSampleLibrary(page: Page, { fakeModel }: Backend): Promise<void> {
  await getBalanceChip(page, 'free', 5).click();
  await getButton(page, t('common.seePro')).click();
  await purchasePro(page);
  await getButton(page, t('common.back')).click();

  await importAndTranslate(page, 'Furniture Quote.docx', SAMPLE_DOCX_PATH, 'ar');
  fakeModel.setBehavior({ altersDates: true });
  await importAndTranslate(page, 'Insurance Renewal.pdf', SAMPLE_PDF_PATH, 'es');
  fakeModel.setBehavior({});
  await importAndTranslate(page, 'Residential Lease.jpg', SAMPLE_PHOTO_PATHS[0], 'ar');
}
