import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,admin,dev}/**/*.test.ts'],
    exclude: ['**/node_modules', 'dev/mobile'],
    // Many tests start a database and a server, and a busy machine must not fail them.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
