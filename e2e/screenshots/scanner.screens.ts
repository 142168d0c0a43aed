import type { Locator, Page } from '@playwright/test';
import { t } from 'i18next';

import { getButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { captureScreens } from './capture';

function getPageButton(page: Page, number: number): Locator {
  return getButton(page, t('common.pageNumber', { number }));
}

captureScreens('Scanner', async (page, capture) => {
  await page.goto('/scan?camera=blocked');
  await expect(getButton(page, t('common.openSettings'))).toBeVisible();
  await capture('scanner-permission');

  await page.goto('/scan?camera=failed');
  await expect(page.getByText(t('scanner.cameraFailedTitle'))).toBeVisible();
  await capture('scanner-failed');

  await page.goto('/scan');
  await page.getByRole('switch', { name: t('scanner.autoCapture') }).click();
  await expect(page.getByText(t('scanner.ready'))).toBeVisible();
  await capture('scanner-empty');

  await page.getByRole('switch', { name: t('scanner.autoCapture') }).click();
  await expect(getPageButton(page, 3)).toHaveAttribute('aria-busy', 'false');
  await capture('scanner-pages');

  await getButton(page, t('common.cancel')).click();
  await capture('scanner-leave');
  await getButton(page, t('scanner.keepScanning')).click();

  await getPageButton(page, 1).click();
  await page.getByRole('radio', { name: t('scanner.gray') }).click();
  await expect(
    page.getByRole('img', { name: t('common.pageNumber', { number: 1 }) }),
  ).toHaveAttribute('aria-busy', 'false');
  await capture('scanner-editor');

  await getButton(page, t('scanner.movePage')).click();
  await capture('scanner-move');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('scanner.crop')).click();
  await page.getByRole('slider', { name: t('scanner.bottomRight') }).hover();
  await page.mouse.down();
  await capture('scanner-crop');
  await page.mouse.up();
  await getButton(page, t('common.back')).click();

  await getButton(page, t('scanner.retake')).click();
  await capture('scanner-retake');

  await page.goto('/scan');
  await page.getByRole('switch', { name: t('scanner.autoCapture') }).click();
  await expect(getButton(page, t('common.continue'))).toBeVisible();
  await capture('scanner-interrupted');
});
