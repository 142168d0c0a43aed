import { describe, expect, it } from 'vitest';

import { encodeFrames, FrameDecoder, getAttachmentUrl } from './frames';

const MEGABYTE = 1024 * 1024;

/** Passes each frame through UTF-8, as the native bridge does. */
function transmit<Message extends object>(message: Message): Message {
  const decoder = new FrameDecoder<Message>();
  return [...encodeFrames(message)]
    .map((frame) => decoder.decodeFrame(Buffer.from(frame).toString()))
    .at(-1)!;
}

describe('frames', () => {
  it('carry byte arrays at any depth', () => {
    const message = {
      pages: [{ bytes: Uint8Array.of(1, 2, 3) }, { bytes: new Uint8Array(0) }],
      title: 'عقد',
      label: null,
    };

    expect(transmit(message)).toEqual(message);
  });

  it('carry a file that spans several frames', () => {
    const bytes = Uint8Array.from({ length: 2 * MEGABYTE + 1 }, (_, index) => index % 251);

    expect(Buffer.compare(transmit({ bytes }).bytes, bytes)).toBe(0);
  });

  it('never hold a large file in one string', () => {
    const frameLengths = [...encodeFrames({ bytes: new Uint8Array(5 * MEGABYTE) })].map(
      (frame) => frame.length,
    );

    expect(Math.max(...frameLengths)).toBeLessThanOrEqual(MEGABYTE + 1);
  });

  it('carry bytes and text in frames of the given length', () => {
    const message = { bytes: Uint8Array.from({ length: 100 }, (_, index) => index), text: 'عقد' };
    const decoder = new FrameDecoder();
    const frames = [...encodeFrames(message, { frameLength: 8 })];

    expect(Math.max(...frames.map((frame) => frame.length))).toBe(9);
    expect(frames.map((frame) => decoder.decodeFrame(frame)).at(-1)).toEqual(message);
  });

  it('name the file of a stored byte array, and keep the order of the arrays', () => {
    const message = { inline: Uint8Array.of(1), stored: Uint8Array.of(2, 3) };
    const files = new Map([['file:///stored', message.stored]]);
    const decoder = new FrameDecoder();

    const results = [
      ...encodeFrames(message, {
        storeAttachment: (bytes) => (bytes === message.stored ? 'file:///stored' : null),
      }),
    ].map((frame) => {
      const url = getAttachmentUrl(frame);
      return url ? decoder.addAttachment(files.get(url)!) : decoder.decodeFrame(frame);
    });

    expect(results.at(-1)).toEqual(message);
  });

  it('keep a surrogate pair at a frame boundary whole', () => {
    const text = '😀'.repeat(MEGABYTE);

    expect(transmit({ text }).text === text).toBe(true);
  });
});
