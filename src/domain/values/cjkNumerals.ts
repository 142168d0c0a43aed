const DIGIT_CHARACTERS = [
  '〇零',
  '一壹',
  '二两兩贰貳',
  '三叁',
  '四肆',
  '五伍',
  '六陆陸',
  '七柒',
  '八捌',
  '九玖',
];

/** Powers of ten, in Han characters and in Hangul. */
const UNIT_CHARACTERS: [exponent: number, characters: string][] = [
  [1, '十拾십'],
  [2, '百佰백'],
  [3, '千仟천'],
  [4, '万萬만'],
  [8, '亿億억'],
  [12, '兆조'],
];
const MYRIAD = 10_000;

export const HAN_NUMERAL = `[${DIGIT_CHARACTERS.join('')}十拾百佰千仟万萬亿億]`;

function getUnit(character: string): number | null {
  const exponent = UNIT_CHARACTERS.find(([, characters]) => characters.includes(character))?.[0];
  return exponent ? 10 ** exponent : null;
}

/** Parses numerals such as `二〇二四`, `三十五`, `1億2,000万` and `5천만`. */
export function parseCjkNumeral(numeral: string): number {
  let total = 0;
  let belowMyriad = 0;
  let digits = '';
  for (const character of numeral.replace(/[, ]/g, '')) {
    const unit = getUnit(character);
    if (unit === null) {
      const digit = DIGIT_CHARACTERS.findIndex((characters) => characters.includes(character));
      digits += digit < 0 ? character : digit;
      continue;
    }
    if (unit < MYRIAD) {
      belowMyriad += Number(digits || 1) * unit;
    } else {
      const section = belowMyriad + Number(digits);
      // A smaller total is part of the multiplier, as in 3万亿.
      total = total < unit ? (total + section || 1) * unit : total + section * unit;
      belowMyriad = 0;
    }
    digits = '';
  }
  return Number((total + belowMyriad + Number(digits)).toPrecision(15));
}
