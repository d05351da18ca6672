import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** State that `npm run dev` keeps between starts. */
export const DATA_DIRECTORY = path.join(DEV_DIRECTORY, '.data');

/** Build products, screenshots and test results; safe to delete. */
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, '.output');
