export const settingsMessages = {
  free: 'Free plan',
  pro_monthly: 'Pro · Monthly',
  pro_yearly: 'Pro · Yearly',
  balance: '{{balance, number}} of {{allowance, number}} operations left',
  planHistory: 'Plan and history',
  translation: 'Translation',
  translateFrom: 'Translate from',
  translateTo: 'Translate to',
  automatic: 'Automatic',
  glossaries: 'Glossaries',
  display: 'Display',
  appearance: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  interfaceLanguage: 'App language',
  sameAsPhone: 'Same as phone',
  data: 'Your data',
  dataFooter:
    'Documents are kept only on this phone and are not part of its backups. Export the ones you want to keep.',
  signatures: 'Saved signatures',
  storageUsed: 'Storage used',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'All documents, translations, glossaries and signatures will be removed from this phone. This can’t be undone. Your plan and balance stay.',
  deleteEverything: 'Delete everything',
  allDeleted: 'All data deleted',
  about: 'About',
  privacy: 'Privacy',
  licenses: 'Open-source licenses',
  licensesIntroduction: 'Twinleaf is built with this software.',
  version: 'Twinleaf {{version}}',
  devicePrivacyTitle: 'What stays on your phone',
  devicePrivacy:
    'Your documents, their translations and your signatures are stored only in this app. Scanning, text recognition, PDF tools and export work on your phone and send none of your content. Text recognition uses Google’s ML Kit, which sends Google usage and performance figures, never your images or text.',
  translationPrivacyTitle: 'When you translate',
  translationPrivacy:
    'The text of the pages you choose is sent, encrypted, to our server and on to the AI model that translates it, with your languages, mode, instructions and glossary. For a re-translation, the paragraph around your selection is sent too. Email addresses, links, IBANs and card numbers are taken out first. Page images are not sent.',
  cloudOcrPrivacyTitle: 'When you choose cloud recognition',
  cloudOcrPrivacy:
    'Images of the pages you choose are sent, encrypted, to our server and on to the AI model that reads them.',
  conversionPrivacyTitle: 'When you choose an exact-layout PDF',
  conversionPrivacy:
    'The whole Word, Excel or PowerPoint file is sent, encrypted, to our server. It is converted there and deleted as soon as that is done.',
  retentionPrivacyTitle: 'How long it is held',
  retentionPrivacy:
    'Our server holds what you send only while it works on it, and never logs it. Results wait there, encrypted, until your phone has stored them, and for one hour at most.',
  accountPrivacyTitle: 'No account',
  accountPrivacy:
    'Our server knows this installation by a random ID. It keeps your subscription and a count of the operations you use, and nothing of your documents.',
  notCertifiedTitle: 'Translations are not certified',
  notCertified:
    'They are made by AI and can contain mistakes. Courts and authorities may require a certified translator.',
};
