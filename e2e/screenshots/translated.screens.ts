import type { Page } from '@playwright/test';
import { t } from 'i18next';

import { getButton, importFile, openTab } from '../support/actions';
import { chooseOption } from '../support/exporting';
import { expect } from '../support/fixtures';
import { createTextFile } from '../support/review';
import { createSampleLibrary, returnToLibrary } from '../support/sampleLibrary';
import { getStartButton, openTranslateSetup } from '../support/translation';
import { captureScreens } from './capture';

async function waitForPageImage(page: Page, label: string): Promise<void> {
  await expect(page.getByRole('img', { name: label }).last()).toBeVisible();
}

async function startTranslation(page: Page, title: string, paragraphs: string[]): Promise<void> {
  await importFile(page, createTextFile(`${title}.txt`, [[title, ...paragraphs].join('\n\n')]));
  await openTranslateSetup(page, 'fr');
  await getStartButton(page, 1).click();
}

captureScreens('Translated documents', async (page, capture, backend) => {
  const translatedPageLabel = t('document.translatedPage', { number: 1 });
  await createSampleLibrary(page, backend);
  await capture('library-translated');

  await getButton(page, /^Residential Lease/).click();
  await waitForPageImage(page, translatedPageLabel);
  await capture('document-translated');
  await chooseOption(page, t('common.bilingual'));
  await capture('document-bilingual');
  await returnToLibrary(page);

  await getButton(page, /^Insurance Renewal/).click();
  await waitForPageImage(page, translatedPageLabel);
  await capture('document-warning');
  await returnToLibrary(page);

  await getButton(page, /^Furniture Quote/).click();
  await capture('document-word-translated');
  await chooseOption(page, t('common.bilingual'));
  await capture('document-word-bilingual');
});

captureScreens('Library badges', async (page, capture, { fakeModel }) => {
  fakeModel.setBehavior({ failsWithStatus: 400 });
  await startTranslation(page, 'Parking permit', ['The permit is valid for the whole year.']);
  await expect(page.getByText(t('translate.stoppedTitle'))).toBeVisible();
  await returnToLibrary(page);

  fakeModel.setBehavior({ dropsSegmentContaining: 'Pets' });
  await startTranslation(page, 'House rules', ['Keep the stairs clear.', 'Pets are allowed.']);
  await expect(page.getByText(t('translate.partialTitle')).last()).toBeVisible();
  await returnToLibrary(page);

  await openTab(page, t('common.scan'));
  await expect(getButton(page, t('common.pageNumber', { number: 1 }))).toBeVisible();
  await page.goto('/');

  fakeModel.setBehavior({ stallsAfterRequestCount: 0 });
  await startTranslation(page, 'School letter', ['The term starts on the first Monday.']);
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await returnToLibrary(page);
  await capture('library-badges');
  fakeModel.setBehavior({});
});
