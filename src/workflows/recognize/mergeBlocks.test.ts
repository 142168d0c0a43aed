import { expect, it } from 'vitest';

import { createRecognizedBlock } from '../../../dev/testing/recognizedBlocks';
import type { Block } from '../../domain/blocks';
import { createBlockRecord } from '../../storage/blockRepository';
import type { BlockRecord } from '../../storage/schema/documents';
import { mergeBlocks } from './mergeBlocks';

function createRecord(id: string, text: string, top: number, isCorrected = false): BlockRecord {
  return createBlockRecord(
    { ...createRecognizedBlock(text, top), isCorrected },
    { id, pageId: 'page', index: top / 20 },
  );
}

function listMergedTexts(
  oldBlocks: BlockRecord[],
  newBlocks: Block[],
): [string | undefined, string][] {
  return mergeBlocks(oldBlocks, newBlocks).map(({ id, text }) => [id, text]);
}

it('keeps the id of a block only while its text is the same', () => {
  const oldBlocks = [createRecord('a', 'Rent', 0), createRecord('b', 'Dposit', 20)];
  const newBlocks = [createRecognizedBlock('Rent', 0), createRecognizedBlock('Deposit', 20)];
  expect(listMergedTexts(oldBlocks, newBlocks)).toEqual([
    ['a', 'Rent'],
    [undefined, 'Deposit'],
  ]);
});

it('gives repeated texts their own ids', () => {
  const oldBlocks = [createRecord('a', 'Yes', 0), createRecord('b', 'Yes', 20)];
  expect(
    listMergedTexts(
      oldBlocks,
      [0, 20, 40].map((top) => createRecognizedBlock('Yes', top)),
    ),
  ).toEqual([
    ['a', 'Yes'],
    ['b', 'Yes'],
    [undefined, 'Yes'],
  ]);
});

it('keeps a correction over the new reading of the same area', () => {
  expect(
    listMergedTexts([createRecord('a', '1,250', 0, true)], [createRecognizedBlock('7.258', 0)]),
  ).toEqual([['a', '1,250']]);
});

it('follows a corrected block that a new crop has moved', () => {
  const corrected = createRecord('a', 'The monthly rent is 1,250 euros', 0, true);
  const newBlocks = [
    createRecognizedBlock('Lease', 0),
    createRecognizedBlock('The monthly rent is 1,258 euros', 60),
  ];
  expect(listMergedTexts([corrected], newBlocks)).toEqual([
    [undefined, 'Lease'],
    ['a', corrected.text],
  ]);
});

it('does not move a correction to another block with the same wording', () => {
  const corrected = createRecord('a', 'Total 100', 0, true);
  const newBlocks = [createRecognizedBlock('Tolal 1OO', 0), createRecognizedBlock('Total 100', 60)];
  expect(listMergedTexts([corrected, createRecord('b', 'Total 100', 60)], newBlocks)).toEqual([
    ['a', 'Total 100'],
    ['b', 'Total 100'],
  ]);
});

it('keeps a correction whose area the new reading left empty', () => {
  expect(listMergedTexts([createRecord('a', 'Signed', 0, true)], [])).toEqual([['a', 'Signed']]);
});

it('keeps both old blocks where the new reading joins a corrected one with its neighbor', () => {
  const oldBlocks = [createRecord('a', 'First part', 0, true), createRecord('b', 'Other text', 20)];
  const joined: Block = { ...createRecognizedBlock('Frst part Other text'), bbox: [0, 0, 50, 32] };
  expect(listMergedTexts(oldBlocks, [joined])).toEqual([
    ['a', 'First part'],
    ['b', 'Other text'],
  ]);
});
