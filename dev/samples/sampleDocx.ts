import JSZip from 'jszip';

import type { SampleBlock, SampleContent } from './sampleContent';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const WORD_NAMESPACE = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"`;
const WORD_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const TEXT_WIDTH_TWIPS = 9026;
const PARAGRAPH_STYLE_IDS = { title: 'Title', heading: 'Heading1', paragraph: 'Normal' };

const CONTENT_TYPES = `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml" ContentType="${WORD_CONTENT_TYPE}.document.main+xml"/>
<Override PartName="/word/styles.xml" ContentType="${WORD_CONTENT_TYPE}.styles+xml"/></Types>`;

function renderRelationship(type: string, target: string): string {
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
<Relationship Id="rId1" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>
</Relationships>`;
}

function renderStyle(styleId: string, name: string, paragraphXml: string, runXml: string): string {
  return `<w:style w:type="paragraph" w:styleId="${styleId}"><w:name w:val="${name}"/>
<w:pPr>${paragraphXml}</w:pPr><w:rPr>${runXml}</w:rPr></w:style>`;
}

function renderStyles(accentColor: string): string {
  const accent = `<w:b/><w:color w:val="${accentColor}"/>`;
  const cellSpacing = '<w:spacing w:before="80" w:after="80"/>';
  return `<w:styles ${WORD_NAMESPACE}><w:docDefaults><w:rPrDefault><w:rPr>
<w:rFonts w:ascii="Arial" w:hAnsi="Arial"/><w:sz w:val="22"/><w:lang w:val="en-GB"/>
</w:rPr></w:rPrDefault></w:docDefaults>
${renderStyle('Normal', 'Normal', '<w:spacing w:after="200"/>', '')}
${renderStyle('Letterhead', 'Letterhead', '<w:spacing w:after="60"/>', `${accent}<w:sz w:val="28"/>`)}
${renderStyle('Title', 'Title', '<w:spacing w:before="360" w:after="240"/>', '<w:b/><w:sz w:val="40"/>')}
${renderStyle('Heading1', 'heading 1', '<w:spacing w:before="360" w:after="80"/><w:outlineLvl w:val="0"/>', `${accent}<w:sz w:val="26"/>`)}
${renderStyle('TableHeading', 'Table Heading', cellSpacing, '<w:b/>')}
${renderStyle('TableText', 'Table Text', cellSpacing, '')}</w:styles>`;
}

function renderParagraph(text: string, styleId: string): string {
  return `<w:p><w:pPr><w:pStyle w:val="${styleId}"/></w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

function renderRow(cells: string[], rowIndex: number): string {
  const shading = rowIndex === 0 ? '<w:tcPr><w:shd w:val="clear" w:fill="F4ECE4"/></w:tcPr>' : '';
  const styleId = rowIndex === 0 ? 'TableHeading' : 'TableText';
  const cellXml = cells.map((cell) => `<w:tc>${shading}${renderParagraph(cell, styleId)}</w:tc>`);
  return `<w:tr>${cellXml.join('')}</w:tr>`;
}

function renderTable(rows: string[][]): string {
  const borders = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'].map(
    (side) => `<w:${side} w:val="single" w:sz="4" w:color="999999"/>`,
  );
  const column = `<w:gridCol w:w="${Math.floor(TEXT_WIDTH_TWIPS / rows[0].length)}"/>`;
  return `<w:tbl><w:tblPr><w:tblW w:w="${TEXT_WIDTH_TWIPS}" w:type="dxa"/>
<w:tblBorders>${borders.join('')}</w:tblBorders><w:tblLayout w:type="fixed"/>
<w:tblCellMar><w:left w:w="108" w:type="dxa"/><w:right w:w="108" w:type="dxa"/></w:tblCellMar></w:tblPr>
<w:tblGrid>${column.repeat(rows[0].length)}</w:tblGrid>${rows.map(renderRow).join('')}</w:tbl>`;
}

function renderBlock(block: SampleBlock): string {
  return block.kind === 'table'
    ? renderTable(block.rows)
    : renderParagraph(block.text, PARAGRAPH_STYLE_IDS[block.kind]);
}

function renderDocument({ organization, date, pages }: SampleContent): string {
  return `<w:document ${WORD_NAMESPACE}><w:body>
${renderParagraph(organization, 'Letterhead')}${renderParagraph(date, 'Normal')}
${pages.flat().map(renderBlock).join('')}
<w:sectPr><w:pgSz w:w="11906" w:h="16838"/>
<w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="720" w:footer="720" w:gutter="0"/>
</w:sectPr></w:body></w:document>`;
}

export function createDocx(content: SampleContent): Promise<Uint8Array> {
  const parts = {
    '[Content_Types].xml': CONTENT_TYPES,
    '_rels/.rels': renderRelationship('officeDocument', 'word/document.xml'),
    'word/_rels/document.xml.rels': renderRelationship('styles', 'styles.xml'),
    'word/styles.xml': renderStyles(content.accentColor),
    'word/document.xml': renderDocument(content),
  };
  const zip = new JSZip();
  for (const [path, xml] of Object.entries(parts)) {
    zip.file(path, XML_DECLARATION + xml, { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
