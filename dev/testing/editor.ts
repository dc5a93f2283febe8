import { grantEditor } from '@perron/server/accounts/users';
import supertest from 'supertest';
import { SAMPLE_EDITOR } from '../sample/editor';
import type { TestServer } from './test-server';

/** Calls the paths under `/v1/admin` as a signed-in editor. */
export async function editorApi(server: TestServer, email = SAMPLE_EDITOR) {
  await grantEditor(server.context.db, email);
  return supertest.agent(`${server.url}/v1/admin`).auth(await server.signIn(email), { type: 'bearer' });
}
