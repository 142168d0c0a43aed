import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { parseXml, serializeXml } from './xmlCodec';
import { createElement, getText } from './xmlElement';

describe('XML codec', () => {
  it('returns any legal text and attribute value unchanged', () => {
    const text = fc.string({
      minLength: 1,
      unit: fc.constantFrom(...'<>&"\'\t\n\r ;#a]😀', '&amp;', '&#65;', 'true'),
    });
    fc.assert(
      fc.property(text, text, (value, content) => {
        const root = createElement('root', { value }, [content]);
        expect(parseXml(serializeXml(root), 'test')).toEqual(root);
      }),
      { seed: 1 },
    );
  });

  it('reads character references and CDATA', () => {
    expect(getText(parseXml('<a>&#x41;&#66;&amp;lt;<![CDATA[&amp;<]]></a>', 'test'))).toBe(
      'AB&lt;&amp;<',
    );
  });

  it('does not mistake a foreign namespace for the one whose prefix it uses', () => {
    const xml = '<w:p xmlns:w="urn:other"><w:r w:val="1"/></w:p>';
    const root = parseXml(xml, 'test');
    expect(root.name).not.toBe('w:p');
    expect(serializeXml(root)).toContain(xml);
  });
});
