export const MAX_FILE_SIZE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_PAGE_COUNT = 300;
