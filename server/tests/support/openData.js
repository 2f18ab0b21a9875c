import path from 'node:path';

const { OPEN_DATA_DIR } = process.env;

/** Pass as `{skip}` to a test that reads real open data. */
export const withoutOpenData = !OPEN_DATA_DIR && 'needs real open data: OPEN_DATA_DIR is not set';

export const openDataPath = (file) => path.resolve(OPEN_DATA_DIR, file);
