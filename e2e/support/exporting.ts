import type { Page } from '@playwright/test';
import { t } from 'i18next';

import type { ExportFormat } from '../../src/domain/exports';
import type { LanguageCode } from '../../src/domain/languages';
import { downloadFile, getButton } from './actions';
import { expect } from './fixtures';
import { getStartButton, openTranslateSetup } from './translation';

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).last().click();
}

/** Exports from the open Export screen, and waits until the file is ready. */
export async function exportAs(page: Page, format: ExportFormat): Promise<void> {
  const formatName = t(`export.formats.${format}`);
  await chooseOption(page, formatName);
  await getButton(page, t('export.exportAs', { format: formatName })).click();
  await expect(page.getByRole('heading', { name: t('export.readyTitle') })).toBeVisible();
}

export function shareExport(page: Page): ReturnType<typeof downloadFile> {
  return downloadFile(page, getButton(page, t('export.share')));
}

/** Starts on Translate, with a text that costs one operation. */
export async function startTranslationAndOpenExport(page: Page): Promise<void> {
  await getStartButton(page, 1).click();
  await page.waitForURL(/\/review/);
  await getButton(page, t('common.export')).click();
  await page.waitForURL(/\/export/);
}

/** Starts on Document Detail. */
export async function translateAndOpenExport(page: Page, language: LanguageCode): Promise<void> {
  await openTranslateSetup(page, language);
  await startTranslationAndOpenExport(page);
}
