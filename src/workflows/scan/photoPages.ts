import { AppError } from '../../domain/errors';
import { detectFileSignature } from '../../domain/fileSignature';
import { getImagePageSize, type Quad } from '../../domain/geometry';
import type { ImageFormat } from '../../domain/images';
import { scaleQuad } from '../../domain/quads';
import type { PageEdits } from '../../imaging/drawPage';
import { getDocumentDirectory } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';
import { retryAfterEngineRestart } from '../engineDocuments';

/** Twice the detector's working size, at which it refines the corners. */
const DETECTION_SIDE_PIXELS = 800;

const FILE_EXTENSIONS: Record<ImageFormat, string> = { jpeg: 'jpg', png: 'png' };

/** The columns of a page that describe its image. `width` and `height` are in points. */
export interface PageImage extends PageEdits {
  imagePath: string;
  width: number;
  height: number;
}

interface PhotoPage extends PageImage {
  photoPath: string;
  /** Of the photo and the page image together. */
  sizeBytes: number;
}

function getImageFormat(bytes: Uint8Array): ImageFormat {
  return detectFileSignature(bytes) === 'png' ? 'png' : 'jpeg';
}

/** Returns a JPEG or PNG unchanged, and a HEIC as PNG. Rejects with `unsupported_type`. */
export async function toDrawablePhoto(
  context: WorkflowContext,
  bytes: Uint8Array,
): Promise<Uint8Array> {
  const signature = detectFileSignature(bytes);
  if (signature === 'jpeg' || signature === 'png') return bytes;
  if (signature === 'heic') return context.heicDecoder.convertToPng(bytes);
  throw new AppError('unsupported_type', `A photo cannot have signature=${signature}`);
}

/** Stores a JPEG or PNG under a new path in the document's directory. */
export async function storeImage(
  context: WorkflowContext,
  documentId: string,
  bytes: Uint8Array,
): Promise<string> {
  const fileName = `${context.createId()}.${FILE_EXTENSIONS[getImageFormat(bytes)]}`;
  const path = `${getDocumentDirectory(documentId)}/${fileName}`;
  await context.files.writeFile(path, bytes);
  return path;
}

/** Returns the page's corners in pixels of the upright photo; null for none, or for a flat page. */
export async function detectPageCorners(
  { imaging, engine }: Pick<WorkflowContext, 'imaging' | 'engine'>,
  photoBytes: Uint8Array,
): Promise<Quad | null> {
  const { sourceSize, ...image } = await imaging.readPixels(photoBytes, DETECTION_SIDE_PIXELS);
  const { corners } = await retryAfterEngineRestart(() => engine.call('edges.detect', { image }));
  return (
    corners && scaleQuad(corners, sourceSize.width / image.width, sourceSize.height / image.height)
  );
}

/** Renders a photo with `edits`, in the photo's own format, and stores the result. */
export async function storePageImage(
  context: WorkflowContext,
  documentId: string,
  photoBytes: Uint8Array,
  { cropQuad, rotation, filter }: PageEdits,
): Promise<{ pageImage: PageImage; sizeBytes: number }> {
  const edits = { cropQuad, rotation, filter };
  const format = getImageFormat(photoBytes);
  const image = await context.imaging.renderPage(photoBytes, { ...edits, format });
  const imagePath = await storeImage(context, documentId, image.bytes);
  return {
    pageImage: { ...edits, ...getImagePageSize(image), imagePath },
    sizeBytes: image.bytes.length,
  };
}

/**
 * Stores a JPEG or PNG and its cropped, flattened page image in the document's directory. Writes
 * no row: after a failure the caller deletes that directory.
 */
export async function preparePhotoPage(
  context: WorkflowContext,
  documentId: string,
  photoBytes: Uint8Array,
): Promise<PhotoPage> {
  const cropQuad = await detectPageCorners(context, photoBytes);
  const edits: PageEdits = { cropQuad, rotation: 0, filter: 'color' };
  const { pageImage, sizeBytes } = await storePageImage(context, documentId, photoBytes, edits);
  const photoPath = await storeImage(context, documentId, photoBytes);
  return { ...pageImage, photoPath, sizeBytes: sizeBytes + photoBytes.length };
}
