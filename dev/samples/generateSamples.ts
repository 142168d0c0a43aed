/** Writes `files/` from `sampleContent.ts`. Run with `npm run generate:samples`. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { getChromiumOptions } from '../node/chromium';
import { FURNITURE_QUOTE, INSURANCE_RENEWAL, LEASE } from './sampleContent';
import { createDocx } from './sampleDocx';
import { renderDeskHtml, renderPageHtml, renderStyles } from './sampleHtml';

const OUTPUT_DIRECTORY = path.join(__dirname, 'files');
const LEASE_FONT_SIZE_POINTS = 14;
const PDF_FONT_SIZE_POINTS = 11;
const JPEG_QUALITY = 78;
const PAGE_TRANSFORMS = [
  'scale(0.82) rotateX(11deg) rotateY(-4deg) rotateZ(-2deg)',
  'scale(0.83) rotateX(8deg) rotateY(5deg) rotateZ(2.5deg)',
  'scale(0.81) rotateX(12deg) rotateY(2deg) rotateZ(-3.5deg)',
];

async function writeLeasePhotos(page: Page): Promise<void> {
  for (const [pageIndex, transform] of PAGE_TRANSFORMS.entries()) {
    const desk = renderDeskHtml(renderPageHtml(LEASE, pageIndex), transform);
    await page.setContent(renderStyles(LEASE_FONT_SIZE_POINTS) + desk);
    const outputPath = path.join(OUTPUT_DIRECTORY, `lease-${pageIndex + 1}.jpg`);
    await page.screenshot({ path: outputPath, quality: JPEG_QUALITY });
  }
}

async function writeInsurancePdf(page: Page): Promise<void> {
  const pages = INSURANCE_RENEWAL.pages.map((_, index) => renderPageHtml(INSURANCE_RENEWAL, index));
  const title = '<title>Home Insurance Renewal</title>';
  await page.setContent(title + renderStyles(PDF_FONT_SIZE_POINTS) + pages.join(''));
  const outputPath = path.join(OUTPUT_DIRECTORY, 'insurance-renewal.pdf');
  await page.pdf({ path: outputPath, preferCSSPageSize: true, printBackground: true });
}

async function generateSamples(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const viewport = { width: 900, height: 1200 };
    const page = await browser.newPage({ viewport, deviceScaleFactor: 2 });
    await writeLeasePhotos(page);
    await writeInsurancePdf(page);
  } finally {
    await browser.close();
  }
  const docxPath = path.join(OUTPUT_DIRECTORY, 'furniture-quote.docx');
  await writeFile(docxPath, await createDocx(FURNITURE_QUOTE));
}

void generateSamples();
