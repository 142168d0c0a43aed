import type { Locator, Page } from '@playwright/test';
import { t } from 'i18next';

import type { BillingOutcome } from '../../dev/billing/fakeBilling';
import { createParagraph } from '../../dev/testing/textDocuments';
import type { LanguageCode } from '../../src/domain/languages';
import { getButton } from './actions';
import { createFilePayload, type FilePayload } from './files';
import { expect } from './fixtures';

/** Each paragraph is one chunk of a job, and two cost one operation between Latin scripts. */
export function createLongTextFile(paragraphCount: number): FilePayload {
  const paragraphs = Array.from({ length: paragraphCount }, (_, index) =>
    createParagraph(index + 1, 1400),
  );
  const text = paragraphs.join('\n\n').replace('the tenant', 'anna@example.com');
  return createFilePayload('Lease terms.txt', Buffer.from(text));
}

export function getBalanceChip(page: Page, plan: 'free' | 'pro', balance: number): Locator {
  return getButton(page, t(`plan.${plan}Balance`, { balance }));
}

export function getStartButton(page: Page, operationCount: number): Locator {
  const cost = t('common.operationCount', { count: operationCount });
  return getButton(page, t('translate.start', { cost }));
}

export async function chooseTargetLanguage(page: Page, language: LanguageCode): Promise<void> {
  await getButton(page, new RegExp(`^${t('translate.to')}, `)).click();
  await page
    .getByRole('radio', { name: t(`languages.${language}`) })
    .last()
    .click();
  await expect(page.getByRole('heading', { name: t('translate.targetTitle') })).toBeHidden();
}

/** Opens Translate from Document Detail. */
export async function openTranslateSetup(page: Page, targetLanguage: LanguageCode): Promise<void> {
  await getButton(page, t('common.translate')).click();
  await chooseTargetLanguage(page, targetLanguage);
}

export async function setBillingOutcome(page: Page, outcome: BillingOutcome): Promise<void> {
  await page.evaluate(`fakeBilling.outcome = '${outcome}'`);
}

/** Buys the yearly plan on the open Paywall, and closes it. */
export async function purchasePro(page: Page): Promise<void> {
  await getButton(page, t('paywall.continue_pro_yearly')).click();
  await getButton(page, t('common.continue')).click();
}
