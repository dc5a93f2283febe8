import type { Command } from 'commander';

export const placeCommands: Command[] = [];
