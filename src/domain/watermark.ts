import type { Box, Size } from './geometry';
import type { LanguageCode } from './languages';

export interface Watermark {
  text: string;
  /** Selects among fonts that share a script. */
  language: LanguageCode;
  /** From 0 to 1. */
  opacity: number;
  /** Counterclockwise, in degrees. */
  angle: number;
}

export const MAX_WATERMARK_LENGTH = 60;

/** The share of the page's width and height that the turned text may span. */
const MAX_SPAN_SHARE = 0.84;
/** Keeps a text of one or two letters from covering the page. */
const MAX_HEIGHT_SHARE = 0.3;

/** Returns the box of the level text, centered on the page and sized to fit once turned by `angle`. */
export function placeWatermark(pageSize: Size, textAspectRatio: number, angle: number): Box {
  const radians = (angle * Math.PI) / 180;
  const cosine = Math.abs(Math.cos(radians));
  const sine = Math.abs(Math.sin(radians));
  const height = Math.min(
    (MAX_SPAN_SHARE * pageSize.width) / (textAspectRatio * cosine + sine),
    (MAX_SPAN_SHARE * pageSize.height) / (textAspectRatio * sine + cosine),
    MAX_HEIGHT_SHARE * Math.min(pageSize.width, pageSize.height),
  );
  const width = height * textAspectRatio;
  const left = (pageSize.width - width) / 2;
  const top = (pageSize.height - height) / 2;
  return [left, top, left + width, top + height];
}
