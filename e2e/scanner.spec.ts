import type { Locator, Page } from '@playwright/test';

import {
  chooseFiles,
  getButton,
  goOffline,
  launchApp,
  SAMPLE_PHOTO_PATHS,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getCenter, holdAndDrag } from './support/pdfTools';

const A4_ASPECT_RATIO = 210 / 297;

async function openScanner(page: Page): Promise<void> {
  await launchApp(page);
  await goOffline(page);
  await getButton(page, 'Scan').click();
}

async function getAspectRatio(image: Locator): Promise<number> {
  const box = await image.boundingBox();
  return box ? box.width / box.height : NaN;
}

async function dragBy(page: Page, handle: Locator, deltaX: number, deltaY: number): Promise<void> {
  await handle.hover();
  const [x, y] = await getCenter(handle);
  await holdAndDrag(page, [x, y], [x + deltaX, y + deltaY]);
  await page.mouse.up();
}

test('scans a three-page letter and shows its text with the network off', async ({ page }) => {
  await openScanner(page);
  await expect(getButton(page, 'Done · 3')).toBeEnabled();
  await expect(page.getByText('Got it. Next page')).toBeVisible();
  await getButton(page, 'Done · 3').click();

  await getButton(page, 'Show text').click();
  const expectedTexts = ['1,250.00', /repaired within 48 hours/, /28\/03\/2024/];
  for (const [index, text] of expectedTexts.entries()) {
    await expect(page.getByText(`${index + 1} of 3`, { exact: true })).toBeVisible();
    await expect(getButton(page, text)).toBeVisible();
    const image = page.getByRole('img', { name: `Original page ${index + 1}` });
    expect(await getAspectRatio(image)).toBeCloseTo(A4_ASPECT_RATIO, 2);
    if (index < 2) await getButton(page, 'Next page').click();
  }
});

test('continues an interrupted scan, reorders and crops it, and discards added pages', async ({
  page,
}) => {
  await openScanner(page);
  await page.getByRole('switch', { name: 'Auto capture' }).click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Page 1')).toHaveAttribute('aria-busy', 'false');
  await chooseFiles(page, getButton(page, 'Add from photos'), SAMPLE_PHOTO_PATHS[2]);
  await expect(getButton(page, 'Page 2')).toHaveAttribute('aria-busy', 'false');

  await page.reload();
  await getButton(page, 'Continue').click();
  const restingBox = await getButton(page, 'Page 1').boundingBox();
  await dragBy(page, getButton(page, 'Page 1'), 60, 0);
  await expect.poll(() => getButton(page, 'Page 1').boundingBox()).toEqual(restingBox);
  await getButton(page, 'Page 1').click();
  await getButton(page, 'Crop').click();
  await dragBy(page, page.getByRole('slider', { name: 'Bottom left corner' }), 0, -150);
  await dragBy(page, page.getByRole('slider', { name: 'Bottom right corner' }), -15, -140);
  await getButton(page, 'Save').click();
  await expect
    .poll(() => getAspectRatio(page.getByRole('img', { name: 'Page 1' })))
    .toBeGreaterThan(0.9);
  await getButton(page, 'Done').click();
  await getButton(page, 'Done · 2').click();
  await getButton(page, 'Show text').click();
  await expect(getButton(page, 'Moving out')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Add or edit pages').click();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Done · 3')).toBeEnabled();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
});

test('offers the settings and Import when the camera is refused', async ({ page }) => {
  await page.goto('/scan?camera=blocked');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Import a file instead').click();
  await expect(page.getByRole('heading', { name: 'Import', exact: true })).toBeVisible();
});
