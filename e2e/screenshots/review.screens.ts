import type { Page } from '@playwright/test';
import { t } from 'i18next';

import {
  chooseFiles,
  getButton,
  goOffline,
  importFile,
  launchApp,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
} from '../support/actions';
import { expect } from '../support/fixtures';
import {
  createTextFile,
  getEditor,
  getNextWarningButton,
  getPair,
  getRetranslateButton,
  selectLeadingText,
  translateAndOpenReview,
} from '../support/review';
import { createLongTextFile, getStartButton, openTranslateSetup } from '../support/translation';
import { captureScreens } from './capture';

const NOTICE_LINES = [
  'Notice to the tenant',
  '',
  'The tenant pays a deposit of 1,200.00 before moving in.',
  '',
  'Pets are allowed with written consent.',
];

function selectMode(page: Page, label: string): Promise<void> {
  return page.getByRole('radio', { name: label }).last().click();
}

captureScreens('Review of a PDF and a Word file', async (page, capture, backend) => {
  backend.fakeModel.setBehavior({ altersDates: true });
  await importFile(page, SAMPLE_PDF_PATH);
  await translateAndOpenReview(page, 'es');
  backend.fakeModel.setBehavior({});
  await expect(getPair(page, 'Home Insurance Renewal')).toBeVisible();
  await capture('review');
  await getNextWarningButton(page, 1).click();
  await expect(
    page
      .getByRole('img', { name: t('review.originalCrop') })
      .first()
      .locator('img'),
  ).toBeAttached();
  await capture('review-warning');
  await getButton(page, t('review.findAndReplace')).click();
  await page.getByRole('searchbox').fill('póliza');
  await capture('review-find');
  await getButton(page, t('review.replace')).click();
  await page.getByRole('textbox', { name: t('review.replaceWith') }).fill('contrato');
  await getButton(page, t('review.replace')).click();
  await expect(page.getByText(t('document.matchPosition', { number: 1, total: 3 }))).toBeVisible();
  await capture('review-replace');

  await launchApp(page);
  const documentId = await importFile(page, SAMPLE_DOCX_PATH);
  await page.goto(`/documents/${documentId}/review`);
  await expect(page.getByText(t('review.emptyTitle'))).toBeVisible();
  await capture('review-empty');
  await translateAndOpenReview(page, 'ar');
  await expect(getPair(page, 'Oak desk')).toBeVisible();
  await capture('review-table');
  await selectMode(page, t('common.translated'));
  await capture('review-translated');
  await selectMode(page, t('common.original'));
  await capture('review-original');
  await selectMode(page, t('common.bilingual'));
  await getPair(page, 'Oak desk').click();
  await capture('review-cell-editor');

  for (let balance = 3; balance > 0; balance--) {
    await getRetranslateButton(page).click();
    await expect(
      page.getByText(t('review.balanceAfterwards', { balance: balance - 1 })),
    ).toBeVisible();
    await getRetranslateButton(page).click();
    await expect(getButton(page, t('review.retranslating'))).toBeVisible();
    await expect(getButton(page, t('review.retranslating'))).toBeHidden();
  }
  await getRetranslateButton(page).click();
  await expect(page.getByText(t('translate.overBalanceTitle'))).toBeVisible();
  await capture('review-no-balance');
});

captureScreens(
  'Review with a glossary, edits and missing paragraphs',
  async (page, capture, backend) => {
    await page.goto('/glossaries');
    await chooseFiles(
      page,
      getButton(page, t('glossary.importCsv')),
      createTextFile('Leases.csv', ['deposit,fianza']),
    );
    await getButton(page, t('common.import')).click();
    await expect(page.getByRole('button', { name: 'Leases' })).toBeVisible();
    await launchApp(page);
    await importFile(page, createTextFile('Notice.txt', NOTICE_LINES));
    await openTranslateSetup(page, 'es');
    await selectMode(page, t('translate.mode_custom'));
    await page.getByRole('button', { name: t('translate.glossary') }).click();
    await selectMode(page, 'Leases');
    backend.fakeModel.setBehavior({ dropsSegmentContaining: 'Pets' });
    await getStartButton(page, 1).click();
    await getButton(page, t('common.review')).click();
    backend.fakeModel.setBehavior({});
    await expect(page.getByText(t('review.notTranslated'))).toBeVisible();
    await capture('review-partial');

    await getPair(page, 'The tenant pays').click();
    await getEditor(page).fill('El inquilino paga una fianza antes de mudarse.');
    await expect(getNextWarningButton(page, 1)).toBeVisible();
    await selectLeadingText(page, 17);
    await capture('review-editor');
    await getRetranslateButton(page).click();
    await capture('review-retranslate');
    await getButton(page, t('common.close')).click();
    await getButton(page, t('common.done')).click();

    await launchApp(page);
    await importFile(page, createLongTextFile(8));
    await openTranslateSetup(page, 'es');
    await getButton(
      page,
      t('translate.useRange', { range: t('translate.pageNumber', { first: 1 }) }),
    ).click();
    await getStartButton(page, 1).click();
    await expect(getButton(page, t('review.continueWithRest'))).toBeVisible();
    await capture('review-continue');
    await getPair(page, 'Clause 1').click();
    await getRetranslateButton(page).click();
    await goOffline(page);
    await capture('review-offline');
  },
);
