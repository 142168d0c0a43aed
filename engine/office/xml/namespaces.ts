import type { XmlAttributes } from './xmlElement';

/** Each pattern matches the transitional and the strict URI of a namespace. */
const CANONICAL_PREFIXES: Record<string, RegExp> = {
  w: /wordprocessingml\/(2006\/)?main$/,
  x: /spreadsheetml\/(2006\/)?main$/,
  p: /presentationml\/(2006\/)?main$/,
  a: /drawingml\/(2006\/)?main$/,
  c: /drawingml\/(2006\/)?chart$/,
  dgm: /drawingml\/(2006\/)?diagram$/,
  xdr: /drawingml\/(2006\/)?spreadsheetDrawing$/,
  wp: /drawingml\/(2006\/)?wordprocessingDrawing$/,
  m: /officeDocument\/(2006\/)?math$/,
  r: /officeDocument\/(2006\/)?relationships$/,
  mc: /markup-compatibility\/2006$/,
  rel: /package\/2006\/relationships$/,
  ct: /package\/2006\/content-types$/,
  v: /^urn:schemas-microsoft-com:vml$/,
  cx: /office\/drawing\/2014\/chartex$/,
  dsp: /office\/drawing\/2008\/diagram$/,
  w14: /office\/word\/2010\/wordml$/,
  wps: /office\/word\/2010\/wordprocessingShape$/,
  p14: /office\/powerpoint\/2010\/main$/,
  x14: /office\/spreadsheetml\/2009\/9\/main$/,
  xm: /office\/excel\/2006\/main$/,
  tc: /spreadsheetml\/2018\/threadedcomments$/,
};

const DECLARATION_PATTERN = /^xmlns(?::(.+))?$/;

/** Returns a prefix that no known namespace uses if `uri` is unknown. */
function getCanonicalPrefix(filePrefix: string, uri: string): string {
  const known = Object.entries(CANONICAL_PREFIXES).find(([, pattern]) => pattern.test(uri));
  return known?.[0] ?? `?${filePrefix}`;
}

function replacePrefix(name: string, prefixes: Map<string, string>): string {
  const colonIndex = name.indexOf(':');
  const prefix = prefixes.get(colonIndex < 0 ? '' : name.slice(0, colonIndex));
  if (prefix === undefined) return name;
  const localName = name.slice(colonIndex + 1);
  return prefix ? `${prefix}:${localName}` : localName;
}

function createRenamer(prefixes: Map<string, string>): (name: string) => string {
  const cache = new Map<string, string>();
  return (name) => {
    let renamed = cache.get(name);
    if (renamed === undefined) cache.set(name, (renamed = replacePrefix(name, prefixes)));
    return renamed;
  };
}

/** The prefixes in effect at one element. Converts names between the file's form and ours. */
export class NamespaceScope {
  readonly toCanonicalName: (name: string) => string;
  readonly toFileName: (name: string) => string;
  private readonly childScopes = new Map<string, NamespaceScope>();

  constructor(private readonly canonicalPrefixes = new Map<string, string>()) {
    // The default namespace sorts first, so a prefix overrides it. Attributes require a prefix.
    const pairs = [...canonicalPrefixes].sort(([first], [second]) => first.length - second.length);
    this.toCanonicalName = createRenamer(canonicalPrefixes);
    this.toFileName = createRenamer(new Map(pairs.map(([file, canonical]) => [canonical, file])));
  }

  /** Returns the scope inside an element that has `attributes`. */
  enterElement(attributes: XmlAttributes): NamespaceScope {
    let scope = null as NamespaceScope | null;
    for (const name in attributes) {
      const declaration = name.startsWith('xmlns') && DECLARATION_PATTERN.exec(name);
      if (!declaration) continue;
      scope = (scope ?? this).declarePrefix(declaration[1] ?? '', attributes[name] ?? '');
    }
    return scope ?? this;
  }

  private declarePrefix(filePrefix: string, uri: string): NamespaceScope {
    const key = `${filePrefix} ${uri}`;
    const scope =
      this.childScopes.get(key) ??
      new NamespaceScope(
        new Map(this.canonicalPrefixes).set(filePrefix, getCanonicalPrefix(filePrefix, uri)),
      );
    this.childScopes.set(key, scope);
    return scope;
  }
}
