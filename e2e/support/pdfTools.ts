import { expect, type Locator, type Page } from '@playwright/test';
import { t } from 'i18next';

import type { Point } from '../../src/domain/geometry';
import type { ToolName } from '../../src/features/pdf-tools/toolCatalog';
import { getButton } from './actions';

/** Longer than the press that lifts a page. */
const HOLD_DURATION_MS = 600;

export function openTool(page: Page, tool: ToolName): Promise<void> {
  return getButton(page, `${t(`tools.${tool}`)}, ${t(`tools.${tool}Description`)}`).click();
}

/** Starts from Document Detail. */
export async function openDocumentTool(page: Page, tool: ToolName): Promise<void> {
  await getButton(page, t('common.pdfTools')).click();
  await openTool(page, tool);
}

export function getPageCell(page: Page, number: number): Locator {
  return page.getByRole('checkbox', { name: t('common.pageNumber', { number }) });
}

/** Confirms the open save sheet, and waits until the result's Document Detail is open. */
export async function confirmSave(page: Page): Promise<void> {
  await getButton(page, t('common.save')).click();
  await page.waitForURL(/\/documents\/[^/]+$/);
}

export async function getCenter(locator: Locator): Promise<Point> {
  await expect(locator).toBeVisible();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** Presses at `start`, waits and moves to `end`. The caller releases the mouse. */
export async function holdAndDrag(page: Page, start: Point, end: Point): Promise<void> {
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_DURATION_MS);
  await page.mouse.move(...end, { steps: 8 });
}

/** Draws a row of shrinking loops and a line under them. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: t('tools.padLabel') });
  await pad.scrollIntoViewIfNeeded();
  const [centerX, centerY] = await getCenter(pad);
  const loops = Array.from({ length: 44 }, (_, step): Point => {
    const radius = 46 / (1 + step / 9);
    return [-85 + 4 * step + radius * 0.6 * Math.sin(step * 0.75), radius * Math.cos(step * 0.75)];
  });
  const underline: Point[] = [
    [-100, 40],
    [0, 26],
    [100, 28],
  ];
  for (const [[startX, startY], ...points] of [loops, underline]) {
    await page.mouse.move(centerX + startX, centerY + startY);
    await page.mouse.down();
    for (const [x, y] of points) await page.mouse.move(centerX + x, centerY + y);
    await page.mouse.up();
  }
}
