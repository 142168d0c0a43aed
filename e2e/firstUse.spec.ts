import { t } from 'i18next';

import { setUpI18n } from '../src/i18n/setup';
import { getButton, launchApp, waitForRecognition } from './support/actions';
import { expect, test } from './support/fixtures';
import { getPair } from './support/review';
import { getStartButton } from './support/translation';

test.use({ locale: 'es' });
test.beforeEach(() => setUpI18n('es'));
test.afterEach(() => setUpI18n('en'));

test("reads a scanned letter in the phone's language after four taps", async ({ page }) => {
  await launchApp(page);

  await page.getByRole('tab', { name: t('common.scan') }).click();
  await getButton(page, t('scanner.doneCount', { number: 3 })).click();
  await waitForRecognition(page);
  await getButton(page, t('common.translate')).click();
  await getStartButton(page, 1).click();

  await expect(getPair(page, 'Contrato de alquiler de vivienda')).toBeVisible();
});
