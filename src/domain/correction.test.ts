import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createRecognizedBlock } from '../../dev/testing/recognizedBlocks';
import type { Block } from './blocks';
import { applyCorrection, listUncertainWords, replaceWordTexts } from './correction';

function getWordTexts({ text, geometry }: Block): string[] {
  return (
    geometry?.lines.flatMap(({ words }) => words.map(({ start, end }) => text.slice(start, end))) ??
    []
  );
}

it('keeps each word in its box when one changes its length', () => {
  const block = createRecognizedBlock('Pay 1,25 by Friday');
  const corrected = applyCorrection(block, 'Pay 1,250.00 by Friday');
  expect(getWordTexts(corrected)).toEqual(['Pay', '1,250.00', 'by', 'Friday']);
  expect(corrected.geometry?.lines[0].words[3].bbox).toEqual(
    block.geometry?.lines[0].words[3].bbox,
  );
});

it('gives an inserted word the box of the word before it', () => {
  expect(
    getWordTexts(applyCorrection(createRecognizedBlock('Pay by Friday'), 'Pay now by Friday')),
  ).toEqual(['Pay now', 'by', 'Friday']);
});

it('keeps the box of a deleted word, so that its ink is still covered', () => {
  expect(
    getWordTexts(applyCorrection(createRecognizedBlock('Pay | by Friday'), 'Pay by Friday')),
  ).toEqual(['Pay', '', 'by', 'Friday']);
});

it('moves formatting with its words', () => {
  const block: Block = {
    ...createRecognizedBlock('Pay 1 by Friday'),
    codes: [{ id: 1, type: 'span', start: 9, end: 15 }],
  };
  const { text, codes } = applyCorrection(block, 'Pay 100 by Friday');
  expect(text.slice(codes[0].start, codes[0].end)).toBe('Friday');
});

it('confirms uncertain numbers when the text stays the same', () => {
  const block = createRecognizedBlock('Pay 125', 0, '125');
  expect(listUncertainWords(block)).toHaveLength(1);
  expect(listUncertainWords(applyCorrection(block, block.text))).toEqual([]);
});

it('replaces several words with values of other lengths', () => {
  const words = createRecognizedBlock('1 and 2').geometry?.lines[0].words ?? [];
  expect(replaceWordTexts('1 and 2', [words[0], words[2]], ['100', '2.5'])).toBe('100 and 2.5');
});

it('covers any new text with the words, in order and exactly once', () => {
  const sentence = fc
    .array(fc.constantFrom('a', 'bb', '12', 'ccc', '語', 'x.'), { minLength: 1 })
    .map((words) => words.join(' '));
  fc.assert(
    fc.property(sentence, sentence, (oldText, newText) => {
      const wordTexts = getWordTexts(applyCorrection(createRecognizedBlock(oldText), newText));
      expect(wordTexts.join('').replaceAll(' ', '')).toBe(newText.replaceAll(' ', ''));
    }),
    { seed: 1, numRuns: 500 },
  );
});
