import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';
import { t } from 'i18next';

import { setUpI18n } from '../../src/i18n/setup';
import type { FilePayload } from './files';

const SAMPLES_DIRECTORY = path.resolve(__dirname, '../../dev/samples/files');

export const SAMPLE_PDF_PATH = path.join(SAMPLES_DIRECTORY, 'insurance-renewal.pdf');
export const SAMPLE_DOCX_PATH = path.join(SAMPLES_DIRECTORY, 'furniture-quote.docx');
export const SAMPLE_PHOTO_PATHS = [1, 2, 3].map((number) =>
  path.join(SAMPLES_DIRECTORY, `lease-${number}.jpg`),
);

export const RECOGNITION_TIMEOUT_MS = 180_000;

setUpI18n('en');

export function getButton(page: Page, name: string | RegExp): Locator {
  // The last one, because a sheet comes after the screen that it covers.
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export function goBack(page: Page): Promise<void> {
  return pressButton(page, t('common.back'));
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: t('common.library') })).toBeVisible();
}

/** Answers the file dialog that pressing `control` opens. */
export async function chooseFiles(
  page: Page,
  control: Locator,
  files: string | string[] | FilePayload | FilePayload[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files);
}

/** Picks files on the Import tab. Starts from any tab. */
export async function pickFiles(
  page: Page,
  files: string | string[] | FilePayload | FilePayload[],
): Promise<void> {
  await openTab(page, t('common.import'));
  await chooseFiles(page, page.getByRole('button', { name: t('importing.files') }), files);
}

/** Imports one file, waits until its Document Detail is open, and returns the document's id. */
export async function importFile(page: Page, file: string | FilePayload): Promise<string> {
  await pickFiles(page, file);
  await page.waitForURL(/\/documents\//);
  return new URL(page.url()).pathname.split('/')[2];
}

/** Waits on Document Detail until every page is recognized. */
export async function waitForRecognition(page: Page): Promise<void> {
  await expect(getButton(page, t('common.translate'))).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: RECOGNITION_TIMEOUT_MS });
}

/** Returns the file that pressing `control` shares or saves. */
export async function downloadFile(
  page: Page,
  control: Locator,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Airplane mode. The preview's own address stays reachable: it stands for the app's bundle. */
export async function goOffline(page: Page): Promise<void> {
  const previewOrigin = new URL(page.url()).origin;
  await page.route(
    ({ origin }) => origin !== previewOrigin,
    (route) => route.abort('internetdisconnected'),
  );
  const script =
    "Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }); dispatchEvent(new Event('offline'))";
  await page.addInitScript(script);
  await page.evaluate(script);
}
