import { fileURLToPath } from 'node:url';

// This file lies one level below server/ both as source and in the built bundle.
const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = folder('../drizzle');
export const PAGES_FOLDER = folder('../pages');
export const PANEL_FOLDER = folder('../../admin/dist');

/** The build emits a worker under this same name. */
export const IMPORT_WORKER = new URL('./import-worker.js', import.meta.url);
