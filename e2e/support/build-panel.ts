import { npm } from '@perron/dev/testing/builds';
import { test as setup } from '@playwright/test';

setup('build the panel', async () => {
  await npm('admin', ['run', 'build']);
});
