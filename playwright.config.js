import { createPlaywrightConfig } from './e2e/support/config.js';
import { API_PORT } from './scripts/environment.js';

export default createPlaywrightConfig({
  testMatch: '*.spec.js',
  apiPort: API_PORT + 10,
  database: { suffix: 'e2e', hasDemoData: false },
});
