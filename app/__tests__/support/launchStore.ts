import { createAppStore } from '@store/index';
import { appLaunched } from '@store/lifecycle';

import { pass } from './phone';

/** The store and its effects, restored and launched, with no screen. */
export const launchStore = async () => {
  const store = createAppStore();
  await store.restored;
  store.dispatch(appLaunched());
  await pass();
  return { ...store, select: (selector) => selector(store.getState()) };
};
