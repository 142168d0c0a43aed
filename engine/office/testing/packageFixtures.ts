/** Builds minimal Office files around the XML that a test or benchmark is about. */
import JSZip from 'jszip';

import { getRelationshipsPartName } from '../package/relationships';

export interface PartFixture {
  content: string | Uint8Array;
  contentType?: string;
  /** Targets are relative to the part. One with a URL scheme is external. */
  relationships?: [id: string, type: string, target: string][];
}

export type PartFixtures = Record<string, PartFixture>;

const SCHEMAS = 'http://schemas.openxmlformats.org';
export const OFFICE_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument';

const NAMESPACES = Object.entries({
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
  p: `${SCHEMAS}/presentationml/2006/main`,
  a: `${SCHEMAS}/drawingml/2006/main`,
  c: `${SCHEMAS}/drawingml/2006/chart`,
  dgm: `${SCHEMAS}/drawingml/2006/diagram`,
  wp: `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
  xdr: `${SCHEMAS}/drawingml/2006/spreadsheetDrawing`,
  r: `${SCHEMAS}/officeDocument/2006/relationships`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  wps: 'http://schemas.microsoft.com/office/word/2010/wordprocessingShape',
  dsp: 'http://schemas.microsoft.com/office/drawing/2008/diagram',
  v: 'urn:schemas-microsoft-com:vml',
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

/** Returns a root element that declares every prefix, with SpreadsheetML as the default. */
export function createRoot(name: string, content: string, attributes = ''): string {
  const defaultNamespace = name.includes(':') ? '' : `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  return `<${name} ${defaultNamespace} ${NAMESPACES} ${attributes}>${content}</${name}>`;
}

function createRelationships(relationships: NonNullable<PartFixture['relationships']>): string {
  const elements = relationships.map(([id, type, target]) => {
    const mode = /^\w+:/.test(target) ? ' TargetMode="External"' : '';
    const typeUri = `${SCHEMAS}/officeDocument/2006/relationships/${type}`;
    return `<Relationship Id="${id}" Type="${typeUri}" Target="${target}"${mode}/>`;
  });
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** The first of `parts` is the main part. */
export function createPackage(parts: PartFixtures): Promise<Uint8Array> {
  const archive = new JSZip();
  const overrides = Object.entries(parts)
    .filter(([, { contentType }]) => contentType)
    .map(
      ([name, { contentType }]) => `<Override PartName="/${name}" ContentType="${contentType}"/>`,
    );
  archive.file(
    '[Content_Types].xml',
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
  );
  archive.file(
    '_rels/.rels',
    createRelationships([['main', 'officeDocument', Object.keys(parts)[0]]]),
  );
  for (const [name, { content, relationships }] of Object.entries(parts)) {
    archive.file(name, content);
    if (relationships)
      archive.file(getRelationshipsPartName(name), createRelationships(relationships));
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}
