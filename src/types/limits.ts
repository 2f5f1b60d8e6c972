export const MAX_FILE_SIZE_BYTES = 5 * 1024 * 1024;

export const MIN_FONT_SIZE_PT = 12;
export const MAX_FONT_SIZE_PT = 48;
export const MAX_OFFSET_MS = 600_000;
export const MAX_DIM_LEVEL = 0.8;

export const MAX_TITLE_LENGTH = 120;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RECENT_QUERY_COUNT = 10;

export const SEARCH_PAGE_SIZE = 20;
