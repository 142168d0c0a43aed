import { expect, type Page } from '@playwright/test';
import { t } from 'i18next';

import { createScan } from '../../dev/testing/scannedPages';
import { getButton, importFile, RECOGNITION_TIMEOUT_MS } from './actions';
import { createFilePayload } from './files';

/** Imports a page with an ink stain on its only number, and opens the check of that number. */
export async function openNumberCheck(page: Page): Promise<void> {
  const scan = await createScan(
    [
      { text: 'عقد إيجار شقة سكنية', fontSize: 18, isBold: true },
      'يلتزم المستأجر بدفع الإيجار في بداية كل شهر دون تأخير',
      'ويحافظ على الشقة في حالة جيدة طوال مدة العقد',
      'قيمة التأمين التي تدفع عند توقيع العقد هي ٤٨,٣٦٥.٧٢',
    ],
    { language: 'ar', rectangles: [{ box: [140, 416, 168, 430], color: '#555555' }] },
  );
  await importFile(page, createFilePayload('lease.png', scan));
  await page.getByText(t('document.uncertainNumbers')).click({ timeout: RECOGNITION_TIMEOUT_MS });
  await expect(page.getByLabel(t('recognition.readAs')).first()).toBeVisible();
}

/** Starts from Document Detail. */
export async function openRecognize(page: Page): Promise<void> {
  await getButton(page, t('common.more')).click();
  await page.getByText(t('document.recognizeAgain')).click();
  await expect(page.getByRole('heading', { name: t('recognition.recognizeTitle') })).toBeVisible();
}
