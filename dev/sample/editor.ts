import { grantEditor } from '@perron/server/accounts/users';
import type { Database } from '@perron/server/db/database';

/** Signs in like anyone, with the code that arrives in the stand-in inbox. */
export const SAMPLE_EDITOR = 'editor@perron.example';

export const seedEditor = (db: Database) => grantEditor(db, SAMPLE_EDITOR);
