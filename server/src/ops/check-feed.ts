import { Command } from 'commander';

export const checkFeedCommand = new Command('check-feed');
