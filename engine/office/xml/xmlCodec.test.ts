import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseXml, serializeXml } from './xmlCodec';
import { createElement, findChild, getText, type XmlElement } from './xmlElement';

function formatXml(root: XmlElement): string {
  return new TextDecoder().decode(serializeXml(root));
}

describe('XML codec', () => {
  it('returns any legal text and attribute value unchanged', () => {
    const text = fc.string({
      minLength: 1,
      unit: fc.constantFrom(...'<>&"\'\t\n\r ;#a]😀', '&amp;', '&#65;', 'true'),
    });
    fc.assert(
      fc.property(text, text, (value, content) => {
        const root = createElement('root', { value }, [content]);
        expect(parseXml(formatXml(root), 'test')).toEqual(root);
      }),
      { seed: 1 },
    );
  });

  it('reads character references and CDATA', () => {
    expect(getText(parseXml('<a>&#x41;&#66;&amp;lt;<![CDATA[&amp;<]]></a>', 'test'))).toBe(
      'AB&lt;&amp;<',
    );
  });

  it('keeps astral characters intact in a part that spans many chunks', () => {
    const paragraphs = Array.from({ length: 5000 }, () => createElement('p', {}, ['😀é😀']));
    const root = createElement('root', {}, paragraphs);
    expect(parseXml(formatXml(root), 'test')).toEqual(root);
  });

  it('parses the content of worksheet rows like any other content', () => {
    const rows = '<row r="1"> <c><v><![CDATA[</row>]]>&lt;</v></c></row><row/><row></row>';
    const [worksheet, other] = ['worksheet', 'other'].map((name) =>
      findChild(parseXml(`<${name}><sheetData>${rows}</sheetData></${name}>`, 'test'), 'sheetData'),
    );
    expect(getText(findChild(worksheet, 'row', 'c'))).toBe('</row><');
    expect(worksheet?.children.map(getText)).toEqual(other?.children.map(getText));
  });

  it.each(['w:p', 'w:tbl'])('round-trips a %s of a Word body that holds its namesake', (name) => {
    const content = `<${name} a="1"> <w:t>&lt;/${name}&gt;</w:t><${name}><${name}/></${name}></${name}>`;
    const xml = `<w:document xmlns:w="urn:w"><w:body>${content}<${name}/></w:body></w:document>`;
    expect(formatXml(parseXml(xml, 'test'))).toContain(xml);
  });

  it('does not mistake a foreign namespace for the one whose prefix it uses', () => {
    const xml = '<w:p xmlns:w="urn:other"><w:r w:val="1"/></w:p>';
    const root = parseXml(xml, 'test');
    expect(root.name).not.toBe('w:p');
    expect(formatXml(root)).toContain(xml);
  });
});
