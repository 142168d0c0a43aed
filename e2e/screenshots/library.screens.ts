import { readFileSync } from 'node:fs';

import { t } from 'i18next';

import { BYTES_PER_MEGABYTE } from '../../src/domain/limits';
import {
  getButton,
  goBack,
  importFile,
  openTab,
  pickFiles,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
  SAMPLE_PHOTO_PATHS,
  waitForRecognition,
} from '../support/actions';
import { createEncryptedPdf, createFilePayload } from '../support/files';
import { expect } from '../support/fixtures';
import { captureScreens } from './capture';

const LONG_PRESS = { delay: 900 };

captureScreens('Library, Import and Document Detail', async (page, capture) => {
  await expect(page.getByText(t('library.emptyTitle'))).toBeVisible();
  await capture('library-empty');
  await openTab(page, t('common.import'));
  await capture('import');

  await pickFiles(page, [
    createFilePayload('Tax office letter.pdf', createEncryptedPdf(SAMPLE_PDF_PATH, 'secret')),
    createFilePayload('Annual report.pdf', Buffer.alloc(20 * BYTES_PER_MEGABYTE)),
    createFilePayload('Contract.pdf', readFileSync(SAMPLE_PDF_PATH).subarray(0, 300)),
  ]);
  await expect(page.getByText(t('errors.damaged_file'))).toBeVisible();
  await capture('import-errors');

  await pickFiles(page, SAMPLE_PHOTO_PATHS);
  await capture('import-photos');
  await getButton(page, t('importing.combine')).click();
  await expect(getButton(page, t('document.showText'))).toBeVisible();
  await capture('document-reading');
  await waitForRecognition(page);
  await getButton(page, t('document.showText')).click();
  await capture('document-text');
  await page
    .getByRole('button', { name: /landlord/i })
    .first()
    .click();
  await capture('document-block');
  await getButton(page, t('common.close')).click();
  await goBack(page);

  await importFile(page, SAMPLE_DOCX_PATH);
  await capture('document-word');
  await goBack(page);

  await importFile(page, SAMPLE_PDF_PATH);
  await expect(
    page.getByRole('img', { name: t('document.originalPage', { number: 1 }) }).first(),
  ).toBeVisible();
  await capture('document-pdf');
  await getButton(page, t('document.pagePosition', { number: 1, total: 2 })).click();
  await capture('document-pages');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.more')).click();
  await capture('document-menu');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('document.search')).click();
  await page.getByRole('searchbox').fill('policy');
  await capture('document-search');
  await getButton(page, t('document.closeSearch')).click();
  await goBack(page);

  await capture('library');
  await page.getByRole('searchbox').fill('deposit');
  await capture('library-search');
  await page.getByRole('searchbox').fill('passport');
  await capture('library-no-result');
  await page.getByRole('searchbox').fill('');
  await getButton(page, /^insurance-renewal/).click(LONG_PRESS);
  await getButton(page, t('library.rename')).click();
  await capture('library-rename');
  await getButton(page, t('common.close')).click();
  await getButton(page, /^insurance-renewal/).click(LONG_PRESS);
  await getButton(page, t('common.delete')).click();
  await capture('library-delete');
});
