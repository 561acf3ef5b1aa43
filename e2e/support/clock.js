const MAX_DRIFT_MS = 5_000;

/** Controls the API server's clock, and keeps the clocks of `browserContexts` equal to it. */
export function createClock(api, browserContexts) {
  async function advanceServerClock(seconds) {
    const { now } = await api.post('/dev/clock', { seconds });
    return new Date(now);
  }

  async function setBrowserTime(context, serverTime) {
    if (serverTime - Date.now() > MAX_DRIFT_MS) {
      await context.clock.setSystemTime(serverTime);
    }
  }

  return {
    getTime: () => advanceServerClock(0),

    async advance({ days = 0, hours = 0, minutes = 0, seconds = 0 }) {
      const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
      const serverTime = await advanceServerClock(totalSeconds);
      await Promise.all(browserContexts.map((context) => setBrowserTime(context, serverTime)));
    },

    async synchronizeContext(context) {
      await setBrowserTime(context, await advanceServerClock(0));
    },
  };
}
