import { A4_PAGE_SIZE, getImagePageSize, rotateSize, type Size } from '../../domain/geometry';
import type { ExternalFile } from '../../services/deviceServices';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';
import { retryAfterEngineRestart } from '../engineDocuments';
import { importDocument } from '../import/importDocument';
import { PAGE_PIXEL_WIDTHS } from '../pageImages';
import { toDrawablePhoto } from '../scan/photoPages';

/** An upright JPEG without the photo's location and other metadata. Its size is in pixels. */
export interface StagedImage extends Size {
  path: string;
  thumbnailPath: string;
}

export type PaperSize = 'a4' | 'letter' | 'image';

export type MarginSize = 'none' | 'narrow' | 'wide';

export interface PaperOptions {
  paperSize: PaperSize;
  marginSize: MarginSize;
}

/** The width of A4 at 300 dpi. */
const MAX_IMAGE_PIXEL_WIDTH = 2480;
const PAPER_SIZES = { a4: A4_PAGE_SIZE, letter: { width: 612, height: 792 } };
const MARGIN_POINTS: Record<MarginSize, number> = { none: 0, narrow: 18, wide: 48 };

/** Copies a picked photo to the temporary directory. Rejects with `unsupported_type`. */
export async function stageImage(
  context: WorkflowContext,
  file: ExternalFile,
): Promise<StagedImage> {
  const { imaging, files } = context;
  const photoBytes = await toDrawablePhoto(context, await file.readBytes());
  const { bytes, width, height } = await imaging.createThumbnail(photoBytes, MAX_IMAGE_PIXEL_WIDTH);
  const thumbnail = await imaging.createThumbnail(bytes, PAGE_PIXEL_WIDTHS.thumbnail);
  const basePath = `${TEMPORARY_DIRECTORY}/${context.createId()}`;
  const image = {
    path: `${basePath}.jpg`,
    thumbnailPath: `${basePath}-thumbnail.jpg`,
    width,
    height,
  };
  await files.writeFile(image.path, bytes);
  await files.writeFile(image.thumbnailPath, thumbnail.bytes);
  return image;
}

/** Returns the page for `image`, in points. A wide image gets a landscape page. */
export function describeImagePage(
  image: Size,
  { paperSize, marginSize }: PaperOptions,
): Size & { margin: number } {
  const margin = MARGIN_POINTS[marginSize];
  if (paperSize !== 'image')
    return { ...rotateSize(PAPER_SIZES[paperSize], image.width > image.height ? 90 : 0), margin };
  const { width, height } = getImagePageSize(image);
  return { width: width + 2 * margin, height: height + 2 * margin, margin };
}

/** Saves a PDF with one page for each image, and returns its id. The pages wait for OCR. */
export async function saveImagesAsPdf(
  context: WorkflowContext,
  images: StagedImage[],
  options: PaperOptions & { title: string },
): Promise<string> {
  const pages = await Promise.all(
    images.map(async (image) => ({
      ...describeImagePage(image, options),
      imageBytes: await context.files.readFile(image.path),
    })),
  );
  const bytes = await retryAfterEngineRestart(() =>
    context.engine.call('pdf.createFromImages', { pages }),
  );
  const file: ExternalFile = {
    name: `${options.title}.pdf`,
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    release: () => undefined,
  };
  return importDocument(context, [file], { maxFileBytes: Infinity });
}
