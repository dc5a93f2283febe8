import type { Command } from 'commander';

export const editorCommands: Command[] = [];
