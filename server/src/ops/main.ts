import { Command } from 'commander';
import { exitWith } from '../exit';
import { checkFeedCommand } from './check-feed';
import { editorCommands } from './editors';
import { placeCommands } from './places';

const program = new Command('npm run ops --').description("Commands for Perron's operator");
for (const command of [checkFeedCommand, ...placeCommands, ...editorCommands]) program.addCommand(command);
await program.parseAsync().catch(exitWith);
