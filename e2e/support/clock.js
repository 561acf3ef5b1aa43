import fs from 'node:fs';
import path from 'node:path';

/**
 * Advances the API server's clock together with the clocks of `browserContexts`.
 *
 * The offset is stored in `outputDirectory`, which Playwright empties at the start of a run, so it
 * lasts as long as the API server does. A variable would reset when a failure restarts the worker.
 */
export function createClock(api, browserContexts, outputDirectory) {
  const offsetPath = path.join(outputDirectory, 'clock-offset-seconds.txt');

  function readOffsetSeconds() {
    return fs.existsSync(offsetPath) ? Number(fs.readFileSync(offsetPath, 'utf8')) : 0;
  }

  function getTime() {
    return new Date(Date.now() + readOffsetSeconds() * 1000);
  }

  async function synchronizeContext(context) {
    if (readOffsetSeconds() > 0) {
      await context.clock.setSystemTime(getTime());
    }
  }

  async function advanceTime({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    fs.mkdirSync(outputDirectory, { recursive: true });
    fs.writeFileSync(offsetPath, String(readOffsetSeconds() + totalSeconds));
    await api.post('/dev/clock', { seconds: totalSeconds });
    await Promise.all(browserContexts.map(synchronizeContext));
  }

  return { advance: advanceTime, getTime, synchronizeContext };
}
