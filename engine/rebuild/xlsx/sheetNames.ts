const MAX_NAME_LENGTH = 31;
const FORBIDDEN_CHARACTER_PATTERN = /[[\]/\\:*?\s]+/g;

function shortenName(name: string, length: number): string {
  return name
    .slice(0, length)
    .replace(/\p{Cs}/gu, '')
    .replace(/^['\s]+|['\s]+$/g, '');
}

/** Returns names that Excel accepts, as close to `proposals` as possible and all different. */
export function createSheetNames(proposals: string[]): string[] {
  // Excel keeps this name for its change log.
  const usedNames = new Set(['', 'history']);
  const countsByBase = new Map<string, number>();
  return proposals.map((proposal) => {
    const base = shortenName(proposal.replace(FORBIDDEN_CHARACTER_PATTERN, ' '), MAX_NAME_LENGTH);
    let count = countsByBase.get(base) ?? 1;
    let name = base;
    while (usedNames.has(name.toLowerCase())) {
      const suffix = ` ${++count}`;
      name = (shortenName(base, MAX_NAME_LENGTH - suffix.length) + suffix).trim();
    }
    countsByBase.set(base, count);
    usedNames.add(name.toLowerCase());
    return name;
  });
}
