import { t } from 'i18next';

import { getButton, openTab } from '../support/actions';
import { expect } from '../support/fixtures';
import { captureScreens } from './capture';

captureScreens('Settings', async (page, capture) => {
  await openTab(page, t('common.settings'));
  await capture('settings');
  await page.getByRole('button', { name: t('settings.translateTo') }).click();
  await capture('settings-languages');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('settings.sameAsPhone')).click();
  await page.getByRole('radio', { name: 'اردو' }).scrollIntoViewIfNeeded();
  await capture('settings-interface-language');
  await getButton(page, t('settings.deleteAll')).click();
  await capture('settings-delete-all');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('settings.privacy')).click();
  await capture('privacy');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.licenses')).click();
  await capture('licenses');
  await page.goto('/missing');
  await expect(page.getByText(t('common.notFoundTitle'))).toBeVisible();
  await capture('not-found');
});
