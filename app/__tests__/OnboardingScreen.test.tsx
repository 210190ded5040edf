import { fireEvent, screen } from '@testing-library/react-native';

import { at } from '../../core/test/support/bundles.ts';
import { mockBackend } from './support/backend';
import { resetPhone } from './support/phone';
import { GANGNAM, press, renderApp } from './support/renderApp';

beforeEach(() => resetPhone(at('07:10')));

test('choosing a region leads to Today, and a relaunch skips onboarding', async () => {
  const backend = mockBackend();
  const app = await renderApp();
  expect(backend.requests).toEqual([]);

  await press('choose-region');
  fireEvent.changeText(screen.getByTestId('region-search'), '강남구');
  await press(`region-${GANGNAM}`);

  expect(screen.getByTestId('tab-today')).toBeSelected();
  expect(backend.requests.map(({ path }) => path)).toEqual([
    `/forecast?regionCode=${GANGNAM}`,
  ]);

  await app.close();
  await renderApp();
  expect(screen.queryByTestId('onboarding')).toBeNull();
});
