/** Collects the licences of the app's direct dependencies and OCR models for the Licences screen. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

function readLicenseFiles(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
    .map((entry) => readFileSync(path.join(directory, entry.name), 'utf8').trim())
    .join('\n\n');
}

const packageLicenses = Object.keys(dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const { license = '' } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return { name, license, text: readLicenseFiles(directory) || license };
});
const modelLicense = {
  name: 'Tesseract models',
  license: 'Apache-2.0',
  text: readLicenseFiles('assets/ocr'),
};

mkdirSync('assets/generated', { recursive: true });
writeFileSync('assets/generated/licenses.json', JSON.stringify([...packageLicenses, modelLicense]));
