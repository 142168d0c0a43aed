import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { t } from 'i18next';

import type { Backend } from '../../dev/scripts/backend';
import { setUpI18n } from '../../src/i18n/setup';
import { launchApp } from '../support/actions';
import { expect, test } from '../support/fixtures';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'output/screenshots';
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const VARIANTS = [
  { name: 'light', language: 'en', colorScheme: 'light' },
  { name: 'dark', language: 'en', colorScheme: 'dark' },
  { name: 'arabic', language: 'ar', colorScheme: 'light' },
] as const;
/** Time for sheets, images and the layout after a resize to settle. */
const SETTLE_DELAY_MS = 500;
const MAX_REPORTED_HTML_LENGTH = 240;

type Capture = (screenName: string) => Promise<void>;

async function checkAccessibility(page: Page, screenName: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).exclude('iframe').setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, MAX_REPORTED_HTML_LENGTH)}`);
  expect.soft(seriousViolations, screenName).toEqual([]);
}

async function captureScreen(page: Page, variantName: string, screenName: string): Promise<void> {
  const spinner = page.getByRole('progressbar', { name: t('common.loading'), exact: true });
  await expect(spinner).toHaveCount(0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const path = `${OUTPUT_DIRECTORY}/${variantName}-${viewport.width}/${screenName}.png`;
    await page.screenshot({ path });
  }
  await checkAccessibility(page, screenName);
}

/**
 * Runs `visitScreens` in light, dark and Arabic. It finds controls through i18next's `t`, and calls
 * `capture` to save the screen at each phone size and to check it with axe.
 */
export function captureScreens(
  title: string,
  visitScreens: (page: Page, capture: Capture, backend: Backend) => Promise<void>,
): void {
  for (const { name, language, colorScheme } of VARIANTS) {
    test.describe(name, () => {
      test.use({ locale: language, colorScheme, deviceScaleFactor: 2 });
      test(title, async ({ page, backend }) => {
        setUpI18n(language);
        await page.addInitScript(() => localStorage.setItem('isDevToolbarHidden', 'true'));
        await launchApp(page);
        await visitScreens(page, (screenName) => captureScreen(page, name, screenName), backend);
      });
    });
  }
}
