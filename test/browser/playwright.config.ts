import { defineConfig } from '@playwright/test';
import { chromiumPath } from '../../scripts/chromium';
import { inRoot, ROOT } from '../../scripts/paths';

const PORT = 5273;

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: inRoot('test-results'),
  fullyParallel: true,
  workers: 2,
  timeout: 300000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: { executablePath: chromiumPath() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 30000,
  },
  projects: [
    { name: 'app', testIgnore: 'downloaded.spec.ts' },
    // Needs what `npm run assets` brings.
    { name: 'downloaded', testMatch: 'downloaded.spec.ts' },
  ],
  webServer: {
    // A server of its own, beside any preview that is already open.
    command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
    cwd: ROOT,
    port: PORT,
  },
});
