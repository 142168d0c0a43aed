/** Words in common use that CLDR lacks. `generateValueLocaleData.ts` adds them to its data. */
import type { LanguageCode } from '../../src/domain/languages';
import type { WordTable } from '../../src/domain/values/lexicon';

type WordTables = Partial<Record<LanguageCode, WordTable>>;

export const EXTRA_MONTH_NAMES: WordTables = {
  fa: { 5: 'می', 7: 'جولای', 8: 'آگوست' },
  he: { 3: 'מרס|מארס' },
  hi: { 9: 'सितम्बर', 10: 'अक्टूबर|अक्तूबर', 11: 'नवम्बर', 12: 'दिसम्बर' },
};

/** Keyed by power of ten. */
export const EXTRA_SCALE_WORDS: WordTables = {
  en: { 6: 'mn', 9: 'bn' },
  de: { 3: 'Tsd' },
  el: { 6: 'εκατ' },
  vi: { 3: 'ngàn', 9: 'tỉ|tỷ' },
  th: { 4: 'หมื่น', 5: 'แสน' },
  ar: { 3: 'ألفًا', 9: 'مليارات' },
};

export const EXTRA_DAY_PERIODS: WordTables = { fa: { 12: 'بعد از ظهر' } };

/**
 * Halves, noon, duals such as "two days" in one word, and words such as "a" and "twice", which
 * Chinese, Japanese and Korean write with a digit. CLDR has no spell-out rules for Urdu.
 */
export const EXTRA_NUMBER_WORDS: WordTables = {
  en: {
    0.5: 'half',
    1: 'a|an|per|once',
    2: 'twice|both|duplicate',
    3: 'triplicate',
    12: 'noon|midday|dozen',
    24: 'midnight',
    100: 'hundred',
  },
  es: { 0.5: 'medio|media|mitad', 12: 'mediodía' },
  fr: { 0.5: 'demi|demie|moitié', 12: 'midi', 80: 'quatre-vingt', 90: 'quatre-vingt-dix' },
  de: {
    0.5: 'halb|halbe|halben|halber|halbes|Hälfte',
    1.5: 'eineinhalb|anderthalb',
    12: 'Mittag',
    100: 'hundert',
  },
  it: { 0.5: 'mezzo|mezza|metà', 12: 'mezzogiorno', 1000: 'mille' },
  pt: { 0.5: 'meio|meia|metade', 12: 'meio-dia', 100: 'cento' },
  nl: { 0.5: 'half|halve|helft', 1.5: 'anderhalf|anderhalve' },
  pl: { 0.5: 'pół|połowa|połowę|połowy', 1.5: 'półtora|półtorej' },
  tr: { 0.5: 'yarım|yarısı' },
  vi: { 0.5: 'nửa' },
  id: { 0.5: 'setengah', 1: 'sehari|seminggu|sebulan|setahun|sekali', 1000: 'seribu' },
  ru: { 0.5: 'половина|половину|половины', 1.5: 'полтора|полторы|полутора' },
  uk: {
    0.5: 'пів|половина|половину|половини',
    1.5: 'півтора|півтори',
    2: 'двох',
    3: 'трьох',
    4: 'чотирьох',
    5: 'п’яти',
    6: 'шести',
    7: 'семи',
    10: 'десяти',
    14: 'чотирнадцяти',
    15: 'п’ятнадцяти',
    20: 'двадцяти',
    30: 'тридцяти',
    60: 'шістдесяти',
  },
  el: { 0.5: 'μισό|μισή|μισός' },
  ar: {
    0.5: 'نصف',
    2:
      'اثنين|اثنتين|يومان|يومين|يومي|أسبوعان|أسبوعين|شهران|شهرين|عامان|عامين|سنتان|سنتين|' +
      'ساعتان|ساعتين|دقيقتان|دقيقتين|ليلتان|ليلتين|مرتان|مرتين|نسختان|نسختين|صورتان|صورتين|' +
      'غرفتان|غرفتين|دفعتان|دفعتين|قسطان|قسطين|شخصان|شخصين|طفلان|طفلين|قرصان|قرصين|متران|مترين',
    3: 'ثلاث',
    4: 'أربع',
    5: 'خمس',
    6: 'ست',
    7: 'سبع',
    8: 'ثمان|ثماني',
    9: 'تسع',
    10: 'عشر',
    11: 'أحد عشر',
    12: 'اثني عشر',
    20: 'عشرين',
    30: 'ثلاثين',
    40: 'أربعين',
    50: 'خمسين',
    60: 'ستين',
    70: 'سبعين',
    80: 'ثمانين',
    90: 'تسعين',
    100: 'مئة',
    200: 'مائتا|مائتي|مائتين|مئتا|مئتي|مئتين',
    2000: 'ألفا|ألفي|ألفان|ألفين',
    2000000: 'مليونا|مليوني|مليونان|مليونين',
  },
  he: {
    0.5: 'חצי|מחצית',
    2: 'יומיים|שבועיים|חודשיים|שנתיים|שעתיים|פעמיים',
    2000: 'אלפיים',
  },
  fa: { 0.5: 'نیم|نصف', 1: 'اول|یکم', 2: 'دوم', 3: 'سوم' },
  ur: {
    0: 'صفر',
    0.5: 'آدھا|آدھی|آدھے|نصف',
    1: 'ایک|یکم|پہلا|پہلی|پہلے',
    1.5: 'ڈیڑھ',
    2: 'دو|دوسرا|دوسری|دوسرے',
    2.5: 'ڈھائی|اڑھائی',
    3: 'تین|تیسرا|تیسری|تیسرے',
    4: 'چار|چوتھا|چوتھی|چوتھے',
    5: 'پانچ',
    6: 'چھ|چھے',
    7: 'سات',
    8: 'آٹھ',
    9: 'نو',
    10: 'دس',
    11: 'گیارہ',
    12: 'بارہ',
    13: 'تیرہ',
    14: 'چودہ',
    15: 'پندرہ',
    16: 'سولہ',
    17: 'سترہ',
    18: 'اٹھارہ',
    19: 'انیس',
    20: 'بیس',
    21: 'اکیس',
    24: 'چوبیس',
    25: 'پچیس',
    28: 'اٹھائیس',
    30: 'تیس',
    40: 'چالیس',
    45: 'پینتالیس',
    48: 'اڑتالیس',
    50: 'پچاس',
    60: 'ساٹھ',
    70: 'ستر',
    75: 'پچھتر',
    80: 'اسی',
    90: 'نوے',
    100: 'سو',
  },
  hi: { 0.5: 'आधा|आधी|आधे', 1.5: 'डेढ़', 2.5: 'ढाई', 100: 'सौ' },
  th: { 0.5: 'ครึ่ง' },
  'zh-Hans': { 0.5: '半' },
  'zh-Hant': { 0.5: '半' },
  ja: { 0.5: '半' },
  ko: { 0.5: '절반|반' },
};
