/** Counts that decide how much memory a TXT, RTF or HTML file takes, whatever its size in bytes. */
import { AppError } from '../../src/domain/errors';

export const MAX_COUNTS = {
  blocks: 120_000,
  txtLines: 200_000,
  htmlElements: 300_000,
  /** Groups and control words. */
  rtfNodes: 2_000_000,
};

export function checkCount(name: keyof typeof MAX_COUNTS, count: number): void {
  if (count > MAX_COUNTS[name])
    throw new AppError('file_too_complex', `${name}=${count} exceeds ${MAX_COUNTS[name]}`);
}
