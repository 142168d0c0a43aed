import {
  createPackage,
  createRoot,
  OFFICE_CONTENT_TYPE,
  type PartFixture,
  type PartFixtures,
} from './packageFixtures';

export function createRun(text: string, properties = ''): string {
  return `<w:r><w:rPr>${properties}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

/** `content` is XML, or the text of one plain run. */
export function createParagraph(content: string, properties = ''): string {
  return `<w:p><w:pPr>${properties}</w:pPr>${content.startsWith('<') ? content : createRun(content)}</w:p>`;
}

export function createTable(rows: string[][]): string {
  const rowElements = rows.map(
    (cells) =>
      `<w:tr>${cells.map((cell) => `<w:tc>${cell.startsWith('<') ? cell : createParagraph(cell)}</w:tc>`).join('')}</w:tr>`,
  );
  const columns = rows[0].map(() => '<w:gridCol w:w="3000"/>');
  return `<w:tbl><w:tblPr><w:tblW w:w="0" w:type="auto"/></w:tblPr><w:tblGrid>${columns.join('')}</w:tblGrid>${rowElements.join('')}</w:tbl>`;
}

export function createDocx(
  body: string,
  relationships: PartFixture['relationships'] = [],
  parts: PartFixtures = {},
): Promise<Uint8Array> {
  return createPackage({
    'word/document.xml': {
      content: createRoot('w:document', `<w:body>${body}</w:body>`),
      contentType: `${OFFICE_CONTENT_TYPE}.wordprocessingml.document.main+xml`,
      relationships,
    },
    ...parts,
  });
}

export function createField(instruction: string, result: string): string {
  const [begin, separator, end] = ['begin', 'separate', 'end'].map(
    (type) => `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`,
  );
  const instructionRun = `<w:r><w:instrText xml:space="preserve">${instruction}</w:instrText></w:r>`;
  return begin + instructionRun + separator + createRun(result) + end;
}
