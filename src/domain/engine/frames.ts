/**
 * Carries messages over a WebView bridge, which takes only strings. A message is its byte arrays,
 * each as base64 frames, followed by its JSON, so that no file is ever held as one string.
 */
import { fromByteArray, toByteArray } from 'base64-js';

const DEFAULT_FRAME_LENGTH = 1024 * 1024;
const ATTACHMENT_KEY = '$attachmentIndex';

/** The first character of a frame. */
const FrameType = {
  attachmentLength: 'a',
  attachmentData: 'b',
  jsonPart: 'j',
  jsonEnd: 'e',
} as const;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** `frameLength`, a multiple of 4, is the longest payload in characters. */
export function* encodeFrames(
  message: object,
  frameLength = DEFAULT_FRAME_LENGTH,
): Generator<string> {
  const bytesPerFrame = (frameLength / 4) * 3;
  const attachments: Uint8Array[] = [];
  const json = JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Uint8Array ? { [ATTACHMENT_KEY]: attachments.push(value) - 1 } : value,
  );
  for (const bytes of attachments) {
    yield FrameType.attachmentLength + bytes.length;
    for (let offset = 0; offset < bytes.length; offset += bytesPerFrame) {
      yield (
        FrameType.attachmentData + fromByteArray(bytes.subarray(offset, offset + bytesPerFrame))
      );
    }
  }
  let start = 0;
  while (json.length - start > frameLength) {
    let end = start + frameLength;
    // The native bridge converts to UTF-8, which would destroy half a surrogate pair.
    if (isHighSurrogate(json.charCodeAt(end - 1))) end -= 1;
    yield FrameType.jsonPart + json.slice(start, end);
    start = end;
  }
  yield FrameType.jsonEnd + json.slice(start);
}

export class FrameDecoder<Message> {
  private attachments: Uint8Array[] = [];
  private attachmentOffset = 0;
  private json = '';

  /** Returns the message that `frame` completes, or null. */
  decodeFrame(frame: string): Message | null {
    const payload = frame.slice(1);
    switch (frame[0]) {
      case FrameType.attachmentLength:
        this.attachments.push(new Uint8Array(Number(payload)));
        this.attachmentOffset = 0;
        return null;
      case FrameType.attachmentData: {
        const bytes = toByteArray(payload);
        this.attachments[this.attachments.length - 1].set(bytes, this.attachmentOffset);
        this.attachmentOffset += bytes.length;
        return null;
      }
      case FrameType.jsonPart:
        this.json += payload;
        return null;
      case FrameType.jsonEnd:
        return this.completeMessage(this.json + payload);
      default:
        throw new Error(`Unknown frame type "${frame[0]}"`);
    }
  }

  private completeMessage(json: string): Message {
    const { attachments } = this;
    this.attachments = [];
    this.json = '';
    // A reviver visits every value, which makes parsing several times slower.
    if (attachments.length === 0) return JSON.parse(json);
    return JSON.parse(json, (_key, value) => attachments[value?.[ATTACHMENT_KEY]] ?? value);
  }
}
