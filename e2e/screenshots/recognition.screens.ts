import { t } from 'i18next';

import { getButton, goOffline } from '../support/actions';
import { expect } from '../support/fixtures';
import { openNumberCheck, openRecognize } from '../support/recognition';
import { captureScreens } from './capture';

captureScreens('Correction and reading again', async (page, capture, backend) => {
  await openNumberCheck(page);
  await capture('recognition-numbers');
  await getButton(page, t('recognition.skip')).click();
  await capture('recognition-numbers-skipped');
  await getButton(page, t('recognition.checkSkipped')).click();
  await page.getByLabel(t('recognition.readAs')).first().fill('٤٨,٣٦٥.٧٩');
  await getButton(page, t('common.back')).click();
  await capture('recognition-discard');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('recognition.allCheckedTitle'))).toBeVisible();
  await capture('recognition-numbers-done');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('document.showText')).click();
  await page.getByRole('button', { name: /يلتزم/ }).click();
  await getButton(page, t('document.correct')).click();
  await expect(page.getByLabel(t('recognition.recognizedText'))).toBeVisible();
  await capture('recognition-correct');
  await getButton(page, t('recognition.confirm')).click();

  await openRecognize(page);
  await capture('recognition-device');
  await page.getByText(t('recognition.cloud'), { exact: true }).click();
  await capture('recognition-cloud');
  backend.fakeModel.setBehavior({ stallsAfterRequestCount: 0 });
  await getButton(page, t('recognition.startCloud')).click();
  await expect(page.getByText(t('recognition.cloudRunningHint'))).toBeVisible();
  await capture('recognition-cloud-running');
  await getButton(page, t('common.cancel')).click();
  backend.fakeModel.setBehavior({ failsWithStatus: 400 });
  await getButton(page, t('recognition.startCloud')).click();
  await expect(page.getByText(t('recognition.refunded'))).toBeVisible();
  backend.fakeModel.setBehavior({});
  await goOffline(page);
  await capture('recognition-cloud-stopped-offline');
});
