/**
 *   beforeEach(() => resetPhone(at('07:10')));   // ./phone
 *   const backend = mockBackend();               // ./backend
 *   await storePlace();                          // or start at onboarding
 *   const app = await renderApp();               // app.store, app.close()
 *   await press('tab-week');
 */
import { createAppStore } from '@store/index';
import { fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { pass } from './phone';

export * from './places';

/** Launches the whole app from whatever is in storage. Call again after `close` to relaunch. */
export const renderApp = async () => {
  const store = createAppStore();
  const view = render(<App createStore={() => store} />);
  await pass();
  await pass();
  const close = async () => {
    view.unmount();
    await pass();
  };
  return { store, close };
};

export const press = async (testID: string) => {
  fireEvent.press(screen.getByTestId(testID));
  await pass();
};
