import { t } from 'i18next';

import { getButton, launchApp } from './support/actions';
import { expect, test } from './support/fixtures';
import { openNumberCheck, openRecognize } from './support/recognition';

const CORRECTED_NUMBER = '٩٩٩,٩٩٩';

test('a corrected number survives reading the page again in the cloud', async ({ page }) => {
  await launchApp(page);
  await openNumberCheck(page);
  await page.getByLabel(t('recognition.readAs')).first().fill(CORRECTED_NUMBER);
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('recognition.allCheckedTitle'))).toBeVisible();
  await getButton(page, t('common.done')).click();

  await openRecognize(page);
  await page.getByText(t('recognition.cloud'), { exact: true }).click();
  await expect(page.getByText('1 page for 1 operation. You have 5.')).toBeVisible();
  await getButton(page, t('recognition.startCloud')).click();
  await expect(page.getByText(t('recognition.cloudDone'))).toBeVisible();

  await getButton(page, t('document.showText')).click();
  await expect(page.getByRole('button', { name: CORRECTED_NUMBER })).toBeVisible();
});
