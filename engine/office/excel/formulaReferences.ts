import {
  isFunction,
  isReference,
  isWhitespace,
  tokenize,
  tokenTypes,
  type Token,
} from '@borgar/fx';

interface FormulaReference {
  /** As written, such as `'Q1'!A1:B2`, `Rates` or `Sales[Region]`. */
  value: string;
  /** False where only numbers, positions or emptiness matter, as in `SUM(A:A)`. */
  dependsOnText: boolean;
}

export interface FormulaOperands {
  references: FormulaReference[];
  strings: string[];
  /** True if the formula computes a reference, so that `references` is incomplete. */
  isIndirect: boolean;
}

const TEXT_INDEPENDENT_FUNCTION_PATTERN =
  /^(_xlfn\.)?(SUM|SUMSQ|SUBTOTAL|AGGREGATE|PRODUCT|AVERAGEA?|MEDIAN|MINA?|MAXA?|LARGE|SMALL|RANK.*|STDEV.*|VAR.*|PERCENTILE.*|QUARTILE.*|COUNTA?|COUNTBLANK|ROWS?|COLUMNS?|IS(BLANK|NUMBER|TEXT|NONTEXT|ERROR|ERR|NA))$/i;
const INDIRECT_FUNCTION_PATTERN = /^(INDIRECT|OFFSET)$/i;

function isWholeArgument(tokens: Token[], index: number): boolean {
  const [previous, next] = [tokens[index - 1]?.value, tokens[index + 1]?.value];
  return (previous === '(' || previous === ',') && (next === ')' || next === ',');
}

function isEmptinessTest(tokens: Token[], index: number): boolean {
  return ['=', '<>'].includes(tokens[index + 1]?.value) && tokens[index + 2]?.value === '""';
}

export function readFormulaOperands(formula: string): FormulaOperands {
  const tokens = tokenize(formula, { mergeRefs: true }).filter((token) => !isWhitespace(token));
  const operands: FormulaOperands = { references: [], strings: [], isIndirect: false };
  const openCalls: string[] = [];
  tokens.forEach((token, index) => {
    const { type, value } = token;
    const isInNumericCall = TEXT_INDEPENDENT_FUNCTION_PATTERN.test(openCalls.at(-1) ?? '');
    if (value === '(') openCalls.push(isFunction(tokens[index - 1]) ? tokens[index - 1].value : '');
    else if (value === ')') openCalls.pop();
    else if (type === tokenTypes.STRING)
      operands.strings.push(value.slice(1, -1).replaceAll('""', '"'));
    else if (isFunction(token))
      operands.isIndirect ||= INDIRECT_FUNCTION_PATTERN.test(value) && !isInNumericCall;
    else if (isReference(token)) {
      const isIndependent =
        (isInNumericCall && isWholeArgument(tokens, index)) || isEmptinessTest(tokens, index);
      operands.references.push({ value, dependsOnText: !isIndependent });
    }
  });
  return operands;
}
