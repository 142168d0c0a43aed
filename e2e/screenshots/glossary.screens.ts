import { t } from 'i18next';

import { chooseFiles, getButton } from '../support/actions';
import { expect } from '../support/fixtures';
import { createTextFile } from '../support/review';
import { captureScreens } from './capture';

const LEASE_TERMS = [
  'English;Arabic',
  'tenant;المستأجر',
  'landlord;المؤجر',
  'security deposit;مبلغ التأمين',
  'joint and several liability of the tenants for the rent;المسؤولية التضامنية للمستأجرين عن الإيجار',
  'notice period;',
  'Harbour Road;Harbour Road',
];

captureScreens('Glossaries', async (page, capture) => {
  const importButton = getButton(page, t('glossary.importCsv'));
  await page.goto('/glossaries');
  await expect(page.getByText(t('glossary.emptyTitle'))).toBeVisible();
  await capture('glossaries-empty');
  await getButton(page, t('glossary.create')).click();
  await page.getByRole('textbox', { name: t('glossary.name') }).fill('Insurance');
  await capture('glossary-create');
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('glossary.noTermsTitle'))).toBeVisible();
  await capture('glossary-empty');
  await getButton(page, t('glossary.addTerm')).click();
  await page.getByRole('textbox', { name: t('glossary.sourceTerm') }).fill('premium');
  await getButton(page, t('common.save')).click();
  await capture('glossary-term-invalid');
  await page.getByRole('textbox', { name: t('glossary.targetTerm') }).fill('prima');
  await getButton(page, t('common.save')).click();
  await chooseFiles(page, importButton, createTextFile('Notes.csv', ['premium']));
  await expect(page.getByText(t('errors.no_glossary_terms'))).toBeVisible();
  await capture('glossary-import-failed');

  await getButton(page, t('common.back')).click();
  await chooseFiles(page, importButton, createTextFile('Residential leases.csv', LEASE_TERMS));
  await expect(getButton(page, t('glossary.swapColumns'))).toBeVisible();
  await capture('glossary-import');
  await getButton(page, t('common.import')).click();
  await expect(page.getByRole('button', { name: 'Residential leases' })).toBeVisible();
  await capture('glossaries');
  await page.getByRole('button', { name: 'Residential leases' }).click();
  await capture('glossary');
  await page.getByRole('button', { name: 'landlord' }).click();
  await capture('glossary-term');
  await getButton(page, t('common.close')).click();
  await page.getByRole('searchbox', { name: t('glossary.searchTerms') }).fill('premium');
  await capture('glossary-no-match');
  await getButton(page, t('common.more')).click();
  await capture('glossary-menu');
  await getButton(page, t('common.delete')).click();
  await expect(page.getByText(t('glossary.deleteMessage'))).toBeVisible();
  await capture('glossary-delete');
});
