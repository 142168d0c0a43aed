import { AppError } from '../../src/domain/errors';

/** Streams that identify the content of an OLE compound file. */
const ENCRYPTED_STREAM_NAME = 'EncryptedPackage';
const LEGACY_STREAM_NAMES = ['WordDocument', 'Workbook', 'Book', 'PowerPoint Document'];
const OUTLOOK_STREAM_NAME = '__properties_version1.0';

/** Directory entries have a fixed size and alignment, and begin with the name in UTF-16. */
const DIRECTORY_ENTRY_BYTES = 128;

function hasStream(bytes: Uint8Array, streamName: string): boolean {
  const expectedBytes = [...`${streamName}\0`].flatMap((character) => [character.charCodeAt(0), 0]);
  for (let offset = 0; offset < bytes.length; offset += DIRECTORY_ENTRY_BYTES) {
    if (expectedBytes.every((byte, index) => bytes[offset + index] === byte)) return true;
  }
  return false;
}

/** Throws the error that names what the compound file in `bytes` holds. None can be opened. */
export function rejectCompoundFile(bytes: Uint8Array): never {
  if (hasStream(bytes, ENCRYPTED_STREAM_NAME)) {
    throw new AppError('encrypted_office_file', `The file has an ${ENCRYPTED_STREAM_NAME} stream`);
  }
  const legacyStreamName = LEGACY_STREAM_NAMES.find((name) => hasStream(bytes, name));
  if (legacyStreamName && !hasStream(bytes, OUTLOOK_STREAM_NAME)) {
    throw new AppError('legacy_office_format', `The file has a ${legacyStreamName} stream`);
  }
  throw new AppError('unsupported_type', 'The compound file is not an Office document');
}
