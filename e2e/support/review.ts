import type { Locator, Page } from '@playwright/test';
import { t } from 'i18next';

import type { LanguageCode } from '../../src/domain/languages';
import { getButton } from './actions';
import { createFilePayload, type FilePayload } from './files';
import { expect } from './fixtures';
import { getStartButton, openTranslateSetup } from './translation';

export function createTextFile(name: string, lines: string[]): FilePayload {
  return createFilePayload(name, Buffer.from(lines.join('\n')));
}

/** Starts from Document Detail. */
export async function translateAndOpenReview(
  page: Page,
  targetLanguage: LanguageCode,
  operationCount = 1,
): Promise<void> {
  await openTranslateSetup(page, targetLanguage);
  await getStartButton(page, operationCount).click();
  await page.waitForURL(/\/review\?/);
}

/** Finds a paragraph or a table cell by part of its source or translated text. */
export function getPair(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text }).last();
}

export function getNextWarningButton(page: Page, count: number): Locator {
  return getButton(page, t('review.nextWarning', { count }));
}

export function getEditor(page: Page): Locator {
  return page.getByRole('textbox', { name: t('review.translationField') });
}

export function getRetranslateButton(page: Page): Locator {
  const cost = t('common.operationCount', { count: 1 });
  return getButton(page, t('review.retranslateWithCost', { cost }));
}

/** Selects the first `length` characters of the open editor with the keyboard. */
export async function selectLeadingText(page: Page, length: number): Promise<void> {
  await expect(getEditor(page)).toBeFocused();
  await page.keyboard.press('Control+Home');
  for (let index = 0; index < length; index++) await page.keyboard.press('Shift+ArrowRight');
}
