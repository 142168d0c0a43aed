/** `pattern` must have the `g` flag. */
export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Returns true if `offset` lies between the two code units of a surrogate pair. */
export function isLowSurrogate(text: string, offset: number): boolean {
  return /[\udc00-\udfff]/.test(text.charAt(offset));
}
