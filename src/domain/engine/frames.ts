/**
 * Carries messages over a WebView bridge, which takes only strings. A message is its byte arrays,
 * each as base64 frames or as the URL of a file, followed by its JSON.
 */
import { fromByteArray, toByteArray } from 'base64-js';

const DEFAULT_FRAME_LENGTH = 1024 * 1024;
const ATTACHMENT_KEY = '$attachmentIndex';

/** The first character of a frame. */
const FrameType = {
  attachmentLength: 'a',
  attachmentData: 'b',
  attachmentUrl: 'u',
  jsonPart: 'j',
  jsonEnd: 'e',
} as const;

interface EncodingOptions {
  /** The longest payload in characters, a multiple of 4. */
  frameLength?: number;
  /** Returns the URL of a file that holds `bytes`, or null to have them sent as base64. */
  storeAttachment?: (bytes: Uint8Array) => string | null;
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

function* encodeAttachment(bytes: Uint8Array, frameLength: number): Generator<string> {
  const bytesPerFrame = (frameLength / 4) * 3;
  yield FrameType.attachmentLength + bytes.length;
  for (let offset = 0; offset < bytes.length; offset += bytesPerFrame) {
    yield FrameType.attachmentData + fromByteArray(bytes.subarray(offset, offset + bytesPerFrame));
  }
}

export function* encodeFrames(
  message: object,
  { frameLength = DEFAULT_FRAME_LENGTH, storeAttachment }: EncodingOptions = {},
): Generator<string> {
  const attachments: Uint8Array[] = [];
  const json = JSON.stringify(message, (_key, value: unknown) =>
    value instanceof Uint8Array ? { [ATTACHMENT_KEY]: attachments.push(value) - 1 } : value,
  );
  for (const bytes of attachments) {
    const url = storeAttachment?.(bytes);
    if (url) yield FrameType.attachmentUrl + url;
    else yield* encodeAttachment(bytes, frameLength);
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

/** If `frame` names a file, its receiver reads that and calls `addAttachment`, not `decodeFrame`. */
export function getAttachmentUrl(frame: string): string | null {
  return frame[0] === FrameType.attachmentUrl ? frame.slice(1) : null;
}

export class FrameDecoder<Message> {
  private attachments: Uint8Array[] = [];
  private attachmentOffset = 0;
  private json = '';

  addAttachment(bytes: Uint8Array): void {
    this.attachments.push(bytes);
  }

  /** Returns the message that `frame` completes, or null. */
  decodeFrame(frame: string): Message | null {
    const payload = frame.slice(1);
    switch (frame[0]) {
      case FrameType.attachmentLength:
        this.addAttachment(new Uint8Array(Number(payload)));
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
