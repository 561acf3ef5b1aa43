import { baseApi } from '../src/api/baseApi';

const stores = [];

/** Registers `store` for disposal after the current test, and returns it. */
export function trackStore(store) {
  stores.push(store);
  return store;
}

/** Cancels RTK Query's cache expiry timers, which would keep Jest running for a minute. */
export function disposeStores() {
  stores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState()));
}
