import { describe, expect, it } from 'vitest';

import type { ReportedBlock } from '../../workflows/export/exportDocument';
import { listKeptCells } from './exportExceptions';

function createKeptBlock(text: string, isTranslatable = false): ReportedBlock {
  return { pageIndex: 0, anchor: text, outcome: 'kept', blockId: text, text, isTranslatable };
}

describe('listKeptCells', () => {
  it('lists each text that a formula reads once', () => {
    const report = ['Paid', 'Q1 sales', 'Paid'].map((text) => createKeptBlock(text));
    expect(listKeptCells(report).map(({ text }) => text)).toEqual(['Paid', 'Q1 sales']);
  });

  it('omits values, and text that needs no translation', () => {
    const values = ['12.50', '3-Jan-24', 'TRUE'].map((text) => createKeptBlock(text));
    expect(listKeptCells([...values, createKeptBlock('anna@example.com', true)])).toEqual([]);
  });
});
