export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PAGE_COUNT = 2000;

/** Of all sources together. The engine holds them and the result, and the app the result again. */
export const MAX_MERGE_MEGABYTES = 200;

export const MAX_TITLE_LENGTH = 200;

export const MAX_IMAGE_MEGAPIXELS = 110;

/** Length at which formats without page breaks are split into pages, at a block boundary. */
export const FLOW_PAGE_CHARACTER_COUNT = 3000;

/** Depth of HTML elements and of RTF groups. */
export const MAX_MARKUP_NESTING_DEPTH = 256;
