import { API_PORT } from '../../scripts/environment.js';
import { createPlaywrightConfig } from '../support/config.js';

const { usesDevServer } = JSON.parse(process.env.SCREENSHOT_OPTIONS ?? '{}');

export default {
  ...createPlaywrightConfig({
    testMatch: 'capture.js',
    apiPort: usesDevServer ? API_PORT : API_PORT + 20,
    database: usesDevServer ? undefined : { suffix: 'screenshots', hasDemoData: true },
  }),
  // Captures never advance the server's clock, so they can run side by side.
  fullyParallel: true,
  workers: '100%',
};
