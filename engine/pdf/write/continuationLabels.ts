import type { LanguageCode } from '../../../src/domain/languages';

/** "Continued from page N", in the language of the translation. */
const CONTINUATION_LABELS: Record<LanguageCode, string> = {
  en: 'Continued from page {page}',
  es: 'Viene de la página {page}',
  fr: 'Suite de la page {page}',
  de: 'Fortsetzung von Seite {page}',
  it: 'Continua da pagina {page}',
  pt: 'Continuação da página {page}',
  nl: 'Vervolg van pagina {page}',
  pl: 'Ciąg dalszy ze strony {page}',
  tr: 'Sayfa {page} devamı',
  vi: 'Tiếp theo trang {page}',
  id: 'Lanjutan dari halaman {page}',
  ru: 'Продолжение со страницы {page}',
  uk: 'Продовження зі сторінки {page}',
  el: 'Συνέχεια από τη σελίδα {page}',
  ar: 'تتمة الصفحة {page}',
  he: 'המשך מעמוד {page}',
  fa: 'ادامه از صفحهٔ {page}',
  ur: 'صفحہ {page} سے جاری',
  hi: 'पृष्ठ {page} से जारी',
  th: 'ต่อจากหน้า {page}',
  'zh-Hans': '接第 {page} 页',
  'zh-Hant': '接第 {page} 頁',
  ja: '{page} ページからの続き',
  ko: '{page}쪽에서 계속',
};

export function formatContinuationLabel(language: LanguageCode, pageNumber: number): string {
  return CONTINUATION_LABELS[language].replace('{page}', String(pageNumber));
}
