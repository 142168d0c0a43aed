import { commonMessages } from './common';
import { documentMessages } from './document';
import { errorsMessages } from './errors';
import { exportMessages } from './export';
import { glossaryMessages } from './glossary';
import { importingMessages } from './importing';
import { languagesMessages } from './languages';
import { libraryMessages } from './library';
import { paywallMessages } from './paywall';
import { planMessages } from './plan';
import { recognitionMessages } from './recognition';
import { reviewMessages } from './review';
import { scannerMessages } from './scanner';
import { settingsMessages } from './settings';
import { toolsMessages } from './tools';
import { translateMessages } from './translate';

export const en = {
  common: commonMessages,
  errors: errorsMessages,
  languages: languagesMessages,
  library: libraryMessages,
  importing: importingMessages,
  document: documentMessages,
  settings: settingsMessages,
  scanner: scannerMessages,
  recognition: recognitionMessages,
  translate: translateMessages,
  review: reviewMessages,
  glossary: glossaryMessages,
  export: exportMessages,
  tools: toolsMessages,
  paywall: paywallMessages,
  plan: planMessages,
};
