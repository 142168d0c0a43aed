import type { Page } from '@playwright/test';
import { t } from 'i18next';

import {
  goBack,
  goOffline,
  importFile,
  pressButton,
  SAMPLE_DOCX_PATH,
  SAMPLE_PDF_PATH,
} from '../support/actions';
import { expect } from '../support/fixtures';
import {
  chooseTargetLanguage,
  createLongTextFile,
  getBalanceChip,
  getStartButton,
  openTranslateSetup,
  setBillingOutcome,
} from '../support/translation';
import { captureScreens } from './capture';

async function returnToTabs(page: Page): Promise<void> {
  await goBack(page);
  await goBack(page);
}

captureScreens('Translate, Paywall and the plan', async (page, capture, backend) => {
  await importFile(page, SAMPLE_PDF_PATH);
  await pressButton(page, t('common.translate'));
  await capture('translate-first-use');
  await chooseTargetLanguage(page, 'es');
  await expect(getStartButton(page, 1)).toBeEnabled();
  await capture('translate');
  await chooseTargetLanguage(page, 'he');
  await capture('translate-over-cap');
  await getBalanceChip(page, 'free', 5).click();
  await capture('plan-free');

  await setBillingOutcome(page, 'unavailable');
  await pressButton(page, t('common.seePro'));
  await expect(page.getByText(t('errors.store_unavailable'))).toBeVisible();
  await capture('paywall-unavailable');
  await setBillingOutcome(page, 'fail');
  await pressButton(page, t('common.retry'));
  await capture('paywall');
  await pressButton(page, t('paywall.continue_pro_yearly'));
  await expect(page.getByText(t('errors.purchase_failed'))).toBeVisible();
  await capture('paywall-failed');
  await setBillingOutcome(page, 'succeed');
  await pressButton(page, t('paywall.continue_pro_yearly'));
  await expect(page.getByText(t('paywall.subscribedTitle'))).toBeVisible();
  await capture('paywall-subscribed');
  await pressButton(page, t('common.continue'));
  await goBack(page);
  await returnToTabs(page);

  await importFile(page, SAMPLE_DOCX_PATH);
  await openTranslateSetup(page, 'fr');
  await page.getByRole('switch').click();
  await capture('translate-office');
  await page.getByRole('radio', { name: t('translate.mode_custom') }).click();
  await capture('translate-custom');
  await page
    .getByRole('button', { name: t('translate.glossary') })
    .last()
    .click();
  await capture('translate-glossary');
  await pressButton(page, t('common.close'));
  await returnToTabs(page);

  await importFile(page, createLongTextFile(8));
  await openTranslateSetup(page, 'es');
  await pressButton(page, t('translate.seeWhatIsSent'));
  await capture('translate-sent-text');
  await pressButton(page, t('common.close'));
  backend.fakeModel.setBehavior({ stallsAfterRequestCount: 3 });
  await getStartButton(page, 4).click();
  await expect(page.getByText(t('translate.chunkProgress', { part: 3, total: 8 }))).toBeVisible();
  await capture('translate-running');
  await page.route(`${backend.apiUrl}/**`, (route) => route.abort('connectionrefused'));
  await expect(page.getByText(t('translate.refundPending'))).toBeVisible();
  await capture('translate-refund-pending');
  backend.fakeModel.setBehavior({ failsWithStatus: 400 });
  await page.unrouteAll();
  await expect(getBalanceChip(page, 'pro', 98)).toBeVisible();
  backend.fakeModel.setBehavior({});
  await capture('translate-partial');
  await pressButton(page, t('translate.changeSettings'));
  await expect(page.getByText(t('translate.reusedParagraphs', { count: 3 }))).toBeVisible();
  await capture('translate-continue');
  await getBalanceChip(page, 'pro', 98).click();
  await expect(page.getByText(t('plan.reason_refund'), { exact: true })).toBeVisible();
  await capture('plan-pro');
  await goOffline(page);
  await page.getByText(t('plan.reason_grant_free'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('plan-history');
});
