import { expo } from '@perron/dev/testing/builds';
import { test as setup } from '@playwright/test';

setup('export the dev app for the web', async () => {
  await expo('dev/mobile', ['export', '--platform', 'web']);
});
