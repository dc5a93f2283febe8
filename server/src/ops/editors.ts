import { Email } from '@perron/domain/account';
import { Command, InvalidArgumentError } from 'commander';
import { grantEditor, listEditors, revokeEditor } from '../accounts/users';
import { withDatabase } from './with-database';

function parseEmail(typed: string): string {
  const { data } = Email.safeParse(typed);
  if (!data) throw new InvalidArgumentError('Expected an e-mail address such as kim@rail.example.');
  return data;
}

export const editorCommands = [
  new Command('add-editor')
    .description('give an address the editor role')
    .argument('<email>', 'the address that the editor signs in with', parseEmail)
    .action(async (email: string) => {
      await withDatabase((db) => grantEditor(db, email));
      console.log(`${email} is an editor, and can sign in at /admin.`);
    }),

  new Command('remove-editor')
    .description('take the editor role away; the account stays')
    .argument('<email>', "the editor's address", parseEmail)
    .action(async (email: string) => {
      if (!(await withDatabase((db) => revokeEditor(db, email))))
        throw new Error(`${email} is not an editor.`);
      console.log(`${email} is no longer an editor.`);
    }),

  new Command('list-editors').description("list the editors' addresses").action(async () => {
    for (const { email } of await withDatabase(listEditors)) console.log(email);
  }),
];
