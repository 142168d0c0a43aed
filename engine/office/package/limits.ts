import { BYTES_PER_MEGABYTE } from '../../../src/domain/limits';

export const MAX_ENTRY_COUNT = 10_000;

/** All XML parts together, and each picture alone. Other parts are copied without unpacking. */
export const MAX_UNPACKED_BYTES = 64 * BYTES_PER_MEGABYTE;

/** Start and end tags in all parsed parts together. They decide how much memory the trees take. */
export const MAX_TAG_COUNT = 1_000_000;

export const MAX_XML_DEPTH = 256;

/** Cells that hold a value, in all sheets together. */
export const MAX_CELL_COUNT = 120_000;

/** The app loads a page at once, so a sheet with more cells than this becomes several pages. */
export const CELLS_PER_PAGE = 10_000;
