import { getButton, goOffline, importFile, launchApp, SAMPLE_PDF_PATH } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createLongTextFile,
  getBalanceChip,
  getStartButton,
  openTranslateSetup,
  purchasePro,
} from './support/translation';

test.afterEach(({ backend }) => backend.fakeModel.setBehavior({}));

test('a free user translates two pages into Spanish for one operation', async ({ page }) => {
  await launchApp(page);
  await importFile(page, SAMPLE_PDF_PATH);
  await openTranslateSetup(page, 'es');
  await expect(page.getByRole('radio', { name: /^Standard/ })).toBeChecked();
  await expect(page.getByText(/^2,\d{3} characters$/)).toBeVisible();
  await getStartButton(page, 1).click();

  await page.waitForURL(/\/review\?translationId=/);
  for (const text of ['Home Insurance Renewal', 'Renovación del seguro de hogar']) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await launchApp(page);
  await expect(getBalanceChip(page, 'free', 4)).toBeVisible();
});

test('a text of four operations is over the free cap, and the part that fits is one tap away', async ({
  page,
}) => {
  await launchApp(page);
  await importFile(page, createLongTextFile(8));
  await openTranslateSetup(page, 'es');
  await expect(getStartButton(page, 4)).toBeDisabled();
  await expect(
    page.getByText('This needs 4 operations, and your plan allows 1 per request.'),
  ).toBeVisible();
  await expect(getButton(page, 'Get Pro')).toBeVisible();

  await getButton(page, 'Page 1 only').click();
  await expect(getStartButton(page, 1)).toBeEnabled();
  await goOffline(page);
  await expect(getButton(page, 'Needs connection')).toBeDisabled();
});

test('a server that dies during a job leaves it partial, refunds the rest and allows a retry', async ({
  page,
  backend,
}) => {
  await launchApp(page);
  await importFile(page, createLongTextFile(8));
  await openTranslateSetup(page, 'es');
  await getButton(page, 'Get Pro').click();
  await purchasePro(page);

  backend.fakeModel.setBehavior({ stallsAfterRequestCount: 2 });
  await getStartButton(page, 4).click();
  await expect(page.getByText('Parts translated: 2 of 8')).toBeVisible();
  await backend.killServer();
  try {
    await expect(page.getByRole('heading', { name: 'Partly translated' })).toBeVisible();
    await expect(page.getByText('Refund pending', { exact: true })).toBeVisible();
    await launchApp(page);
    await getButton(page, /^Lease terms/).click();
    await getButton(page, 'Translate').click();
    await expect(getButton(page, 'Retry')).toBeEnabled();
  } finally {
    backend.fakeModel.setBehavior({});
    await backend.restartServer();
  }
  await expect(page.getByText('3 operations refunded')).toBeVisible();
  await expect(getBalanceChip(page, 'pro', 99)).toBeVisible();

  await getButton(page, 'Retry · 3 operations').click();
  await page.waitForURL(/\/review\?translationId=/);
  await launchApp(page);
  await expect(getBalanceChip(page, 'pro', 96)).toBeVisible();
});
