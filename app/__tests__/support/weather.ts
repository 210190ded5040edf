// Launches the app on a made-up forecast that a test can change.
import { screen } from '@testing-library/react-native';

import { at, bundleAt } from '../../../core/test/support/bundles.ts';
import { json, mockBackend } from './backend';
import { resetPhone } from './phone';
import { press, renderApp, storePlace } from './renderApp';

export const launchWith = async (clock, changes = {}) => {
  await resetPhone(at(clock));
  const backend = mockBackend();
  const serve = (next) => {
    backend.forecast = (regionCode) =>
      json(bundleAt(Date.now(), { regionCode, ...next }));
  };
  serve(changes);
  await storePlace();
  const refreshTo = (next) => {
    serve(next);
    return press('refresh');
  };
  return { ...(await renderApp()), backend, serve, refreshTo };
};

export const byId = (id) => screen.getByTestId(id);

export const says = (id, text) =>
  expect(byId(id)).toHaveTextContent(text, { exact: false });
