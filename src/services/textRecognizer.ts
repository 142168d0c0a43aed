import type { PlatformLine, PlatformScript } from '../domain/recognition';

/** The phone's own text recognition. It works offline and gives no confidence. */
export interface TextRecognizer {
  /** Reads the image file at `imageUri`. Every script's model also reads Latin text. */
  recognizeLines(imageUri: string, script: PlatformScript): Promise<PlatformLine[]>;
}
