import type { Box } from './geometry';
import type { Script } from './languages';

/** The scripts that the phone's own recognizer (ML Kit) reads. The engine reads the others. */
export const PLATFORM_SCRIPTS = ['latin', 'han', 'japanese', 'korean', 'devanagari'] as const;

export type PlatformScript = (typeof PLATFORM_SCRIPTS)[number];

/** A line from the phone's recognizer. Boxes are in the pixels of the image as it was passed. */
export interface PlatformLine {
  text: string;
  /** In reading order. */
  words: { text: string; bbox: Box }[];
  /** Clockwise angle of the baseline, in degrees. */
  angle: number;
}

export function isPlatformScript(script: Script): script is PlatformScript {
  return (PLATFORM_SCRIPTS as readonly Script[]).includes(script);
}
