import { describe, expect, it } from 'vitest';

import { createNodeEngine } from '../../dev/node/nodeEngine';
import { nodeRuntime } from '../../dev/node/nodeRuntime';
import {
  createScan,
  SCAN_PAGE_SIZE,
  SCAN_PIXELS_PER_POINT,
  type ScanOptions,
} from '../../dev/testing/scannedPages';
import type { PageImage, ProbeOptions, RecognizedPage } from '../../src/domain/engine/ocrApi';
import { rotateSize, type Box } from '../../src/domain/geometry';
import type { LanguageCode } from '../../src/domain/languages';
import { OCR_ASSETS } from '../build/assets/ocrAssets';

const engine = createNodeEngine();

const SAMPLE_LINES = {
  de: [
    'Die Miete ist am ersten Werktag des Monats fällig',
    'und wird auf das Konto des Vermieters überwiesen',
  ],
  ru: [
    'Арендатор обязуется вносить плату каждый месяц',
    'и бережно относиться к имуществу собственника',
  ],
  uk: [
    'Орендар зобов’язується щомісяця вносити платіж',
    'і дбайливо ставитися до її майна та приміщення',
  ],
  el: [
    'Ο ενοικιαστής πληρώνει το ενοίκιο κάθε μήνα',
    'και διατηρεί το διαμέρισμα σε καλή κατάσταση',
  ],
  ar: [
    'يلتزم المستأجر بدفع الإيجار في بداية كل شهر',
    'ويحافظ على الشقة في حالة جيدة طوال مدة العقد',
  ],
  fa: [
    'مستأجر باید اجاره را در آغاز هر ماه پرداخت کند',
    'و خانه را تا پایان قرارداد به خوبی نگه دارد',
  ],
  he: ['השוכר ישלם את דמי השכירות בתחילת כל חודש', 'וישמור על הדירה במצב טוב עד סוף תקופת החוזה'],
  th: ['ผู้เช่าต้องชำระค่าเช่าในวันแรกของทุกเดือน', 'และต้องดูแลห้องให้อยู่ในสภาพที่ดีตลอดสัญญา'],
} satisfies Partial<Record<LanguageCode, string[]>>;

async function readScan(
  lines: Parameters<typeof createScan>[0],
  scanOptions: ScanOptions = {},
  options: ProbeOptions & Partial<PageImage> = {
    language: scanOptions.language ?? 'en',
    rotation: 0,
  },
): Promise<RecognizedPage> {
  const imageBytes = await createScan(lines, scanOptions);
  return engine.call('ocr.recognizePage', { imageBytes, pageSize: SCAN_PAGE_SIZE, ...options });
}

function getText({ blocks }: RecognizedPage): string {
  return blocks.map(({ text }) => text).join(' ');
}

function createGrid(columnEdges: number[], rowEdges: number[]): ScanOptions['rectangles'] {
  const boxes: Box[] = [
    ...columnEdges.map((x): Box => [x, rowEdges[0], x + 2, rowEdges[rowEdges.length - 1]]),
    ...rowEdges.map((y): Box => [columnEdges[0], y, columnEdges[columnEdges.length - 1], y + 2]),
  ];
  return boxes.map((box) => ({ box, color: '#444444' }));
}

describe('language and orientation', () => {
  it.each(Object.keys(SAMPLE_LINES) as (keyof typeof SAMPLE_LINES)[])(
    'detects %s on an upside-down page',
    async (language) => {
      const page = await readScan(SAMPLE_LINES[language], { language, angle: 180 }, {});
      expect(page).toMatchObject({ language, rotation: 180, isUnreadable: false });
    },
  );

  it('gives the boxes of the upright page for a sideways image', async () => {
    const pageSize = rotateSize(SCAN_PAGE_SIZE, 90);
    const page = await readScan(SAMPLE_LINES.ru, { angle: 90 }, { pageSize, language: 'ru' });
    expect(page.rotation).toBe(270);
    expect(page.blocks[0].bbox?.[0]).toBeCloseTo(80 / SCAN_PIXELS_PER_POINT, 0);
    expect(getText(page)).toBe(SAMPLE_LINES.ru.join(' '));
  });

  it('gives rotated text for a sideways page that cannot be rotated', async () => {
    const pageSize = rotateSize(SCAN_PAGE_SIZE, 90);
    const { blocks } = await readScan(
      SAMPLE_LINES.ru,
      { angle: 90 },
      { pageSize, language: 'ru', keepsOrientation: true },
    );
    expect(blocks[0].geometry?.angle).toBe(90);
    expect(blocks[0].bbox?.[1]).toBeCloseTo(80 / SCAN_PIXELS_PER_POINT, 0);
  });

  it('reads the lines of a second script on a bilingual page', async () => {
    const english = 'The tenant pays the rent on the first day of each month';
    const page = await readScan(
      [english, SAMPLE_LINES.ar[0]],
      { language: 'ar' },
      { language: 'en', rotation: 0 },
    );
    expect(getText(page)).toContain(english);
    expect(getText(page)).toContain(SAMPLE_LINES.ar[0]);
  });

  it('probes a page without loading a model that the phone lacks', async () => {
    const loadedNames: string[] = [];
    const phoneEngine = createNodeEngine({
      ...nodeRuntime,
      loadAsset(name) {
        loadedNames.push(name);
        return nodeRuntime.loadAsset(name);
      },
    });
    const imageBytes = await createScan(['賃借人は毎月の初めに家賃を支払うものとします'], {
      language: 'ja',
    });
    const probe = await phoneEngine.call('ocr.probePage', { imageBytes, likelyLanguage: 'ja' });
    expect(probe?.confidence).toBeLessThan(75);
    expect(
      OCR_ASSETS.filter(({ name, isPreviewOnly }) => isPreviewOnly && loadedNames.includes(name)),
    ).toEqual([]);
  });
});

describe('numbers and Latin words in right-to-left text', () => {
  it.each([
    ['ar', 'يبدأ العقد في ٢٥/١٢/٢٠٢١ وينتهي بعد سنة', '٢٥/١٢/٢٠٢١'],
    ['fa', 'مبلغ اجاره ۴۸,۵۶۰.۷۹ ریال در هر ماه است', '۴۸,۵۶۰.۷۹'],
    ['ar', '19/06/2026 هو تاريخ نهاية العقد', '19/06/2026'],
  ] as const)('reads the number of the %s line "%s"', async (language, line, number) => {
    expect(getText(await readScan([line], { language })).split(' ')).toContain(number);
  });

  it('keeps Latin words in their reading order', async () => {
    const line = 'وقع الطرفان على (Service Agreement) في مكتب الشركة';
    expect(getText(await readScan([line], { language: 'ar' }))).toBe(line);
  });
});

describe('layout', () => {
  it('reads a ruled table cell by cell', async () => {
    const cells = ['Desk', '4', '1,250.00', 'Lamp', '12', '89.90'];
    const lines = cells.map((text, index) => ({
      text,
      position: [120 + (index % 3) * 400, 130 + Math.floor(index / 3) * 90] as [number, number],
    }));
    const { blocks } = await readScan(lines, {
      rectangles: createGrid([100, 500, 900, 1300], [100, 190, 280]),
    });
    expect(blocks.map(({ text, tableRef }) => [text, tableRef?.row, tableRef?.col])).toEqual(
      cells.map((text, index) => [text, Math.floor(index / 3), index % 3]),
    );
  });

  it('reads a skewed page', async () => {
    expect(getText(await readScan(SAMPLE_LINES.el, { language: 'el', angle: 4 }))).toBe(
      SAMPLE_LINES.el.join(' '),
    );
  });

  it('reads white text on a dark band', async () => {
    const { blocks } = await readScan(
      [{ text: 'Northwind Trading', color: '#ffffff' }, 'Thank you for your order.'],
      {
        rectangles: [{ box: [40, 50, 1300, 150], color: '#1f3a68' }],
      },
    );
    expect(blocks[0]).toMatchObject({ text: 'Northwind Trading', style: { color: '#ffffff' } });
  });

  it('reads a bullet as a list marker', async () => {
    const { blocks } = await readScan(['• Keys are returned', '• Meters are read']);
    expect(blocks.map(({ text, style }) => [style.listMarker, text])).toEqual([
      ['•', 'Keys are returned'],
      ['•', 'Meters are read'],
    ]);
  });

  it('omits a dotted line from the text', async () => {
    expect(getText(await readScan([`Signature ${'.'.repeat(40)}`]))).toBe('Signature');
  });
});

describe('style', () => {
  const lines = [
    { text: 'Lease Agreement', fontSize: 20, isBold: true, color: '#b01818' },
    'The tenant pays the rent on the first day of each month.',
  ];

  it('estimates the weight and color of a heading', async () => {
    const { blocks } = await readScan(lines);
    expect(blocks[0]).toMatchObject({ kind: 'heading', style: { bold: true, color: '#b01818' } });
  });

  it('estimates font sizes', async () => {
    const { blocks } = await readScan(lines);
    expect(Math.abs((blocks[0].style.fontSize ?? 0) - 20)).toBeLessThan(2);
    expect(Math.abs((blocks[1].style.fontSize ?? 0) - 12)).toBeLessThan(1.5);
  });
});

describe('pages that cannot be read', () => {
  it('reports a blank page as empty, not as unreadable', async () => {
    expect(await readScan([], {}, {})).toMatchObject({
      blocks: [],
      language: null,
      isUnreadable: false,
    });
  });

  it('reports a page that the chosen model cannot read', async () => {
    const page = await readScan(
      SAMPLE_LINES.ar,
      { language: 'ar' },
      { language: 'el', rotation: 0 },
    );
    expect(page.isUnreadable).toBe(true);
  });

  it('rejects bytes that are not an image', async () => {
    const call = engine.call('ocr.recognizePage', {
      imageBytes: Uint8Array.of(1, 2, 3),
      pageSize: SCAN_PAGE_SIZE,
    });
    await expect(call).rejects.toMatchObject({ code: 'damaged_file' });
  });
});
