import { expect, it } from 'vitest';

import { detectLanguage } from './languageDetection';
import type { LanguageCode } from './languages';

const SENTENCES: Record<LanguageCode, string> = {
  en: 'The tenant shall pay the rent on the first day of each month.',
  es: 'El inquilino pagará el alquiler el primer día de cada mes.',
  fr: 'Le locataire paiera le loyer le premier jour de chaque mois.',
  de: 'Der Mieter zahlt die Miete am ersten Tag jedes Monats.',
  it: 'L’inquilino pagherà l’affitto il primo giorno di ogni mese.',
  pt: 'O inquilino não pagará o aluguel antes do primeiro dia de cada mês.',
  nl: 'De huurder betaalt de huur op de eerste dag van elke maand.',
  pl: 'Najemca zapłaci czynsz pierwszego dnia każdego miesiąca.',
  tr: 'Kiracı, kirayı her ayın ilk günü ödeyecektir.',
  vi: 'Người thuê sẽ trả tiền thuê nhà vào ngày đầu tiên của mỗi tháng.',
  id: 'Penyewa akan membayar uang sewa pada hari pertama setiap bulan.',
  ru: 'Арендатор вносит плату в первый день каждого месяца.',
  uk: 'Орендар сплачує оренду першого дня кожного місяця.',
  el: 'Ο ενοικιαστής πληρώνει το ενοίκιο την πρώτη ημέρα κάθε μήνα.',
  ar: 'يدفع المستأجر الإيجار في اليوم الأول من كل شهر.',
  he: 'השוכר ישלם את דמי השכירות ביום הראשון של כל חודש.',
  fa: 'مستأجر اجاره را در نخستین روز هر ماه پرداخت می‌کند.',
  ur: 'کرایہ دار ہر مہینے کے پہلے دن کرایہ ادا کرے گا۔',
  hi: 'किरायेदार हर महीने के पहले दिन किराया देगा।',
  th: 'ผู้เช่าต้องชำระค่าเช่าในวันแรกของทุกเดือน',
  'zh-Hans': '承租人应当在每个月的第一天支付租金。',
  'zh-Hant': '承租人應當在每個月的第一天支付租金。',
  ja: '賃借人は毎月の初日に家賃を支払うものとする。',
  ko: '임차인은 매월 첫째 날에 임대료를 지급한다.',
};

it.each(Object.entries(SENTENCES))('detects %s from one sentence', (language, sentence) => {
  expect(detectLanguage(sentence)).toBe(language);
});

it('returns null for text without letters', () => {
  expect(detectLanguage('12/03/2024 ١٢٣ – 1,250.00 €')).toBeNull();
});

it('detects English from the headings of a table', () => {
  expect(detectLanguage('Date Description Quantity Unit price Amount Total')).toBe('en');
});

it('returns null for labels that could be English or French', () => {
  expect(detectLanguage('Employment contract Signature Date')).toBeNull();
});

it('returns null for a few Latin letters', () => {
  expect(detectLanguage('Tel 42')).toBeNull();
});

it('is not decided by a cover page in another language', () => {
  expect(detectLanguage(`${SENTENCES.en} `.repeat(10) + `${SENTENCES.ar} `.repeat(200))).toBe('ar');
});

it('is not decided by Latin names in Chinese text', () => {
  expect(detectLanguage('请在 Microsoft Excel 中打开这个文件')).toBe('zh-Hans');
});
