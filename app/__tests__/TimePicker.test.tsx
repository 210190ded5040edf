// The picker libraries' own JavaScript runs here, over a stand-in for each native picker.
const AT_0830_IN_KOREA = Date.parse('2026-12-31T23:30:00Z');
const AT_0700_IN_KOREA = Date.parse('2026-12-31T22:00:00Z');
const PICKER = '../../node_modules/@react-native-community/datetimepicker/src';

/** Jest finds only iOS files. `virtual` is for those with no iOS twin: on the others it loses to a cached path. */
const resolveTo = (OS: string, files: string[], options = {}) =>
  files.forEach((file) =>
    jest.doMock(
      `${PICKER}/${file}`,
      () => jest.requireActual(`${PICKER}/${file}.${OS}`),
      options
    )
  );

const openOn = (OS: string) => {
  require('react-native').Platform.OS = OS;
  jest.doMock(
    'react-native-modal-datetime-picker',
    () =>
      jest.requireActual(
        `react-native-modal-datetime-picker/src/DateTimePickerModal.${OS}`
      ).DateTimePickerModal
  );
  const { render, ...testing } = require('@testing-library/react-native/pure');
  const { createElement } = require('react');
  require('@i18n/index');
  const { ThemeProvider } = require('@assets/theme');
  const { TimePicker } = require('@platform/TimePicker');
  const props = {
    isOpen: true,
    time: '07:00',
    onPick: jest.fn(),
    onCancel: jest.fn(),
  };
  const view = render(
    createElement(
      ThemeProvider,
      { scheme: 'dark' },
      createElement(TimePicker, props)
    )
  );
  return { ...testing, ...props, view };
};

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  // The modal passes the picker its deprecated `onChange`.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('Android’s dialog opens and answers in Korea’s zone', async () => {
  const open = jest.fn(async () => ({
    action: 'timeSetAction',
    timestamp: AT_0830_IN_KOREA,
    utcOffset: 540,
  }));
  const dialog = { open, dismiss: jest.fn() };
  for (const spec of [
    'TimePicker',
    'DatePicker',
    'MaterialTimePicker',
    'MaterialDatePicker',
  ]) {
    jest.doMock(`${PICKER}/specs/NativeModule${spec}`, () => dialog);
  }
  resolveTo('android', [
    'picker',
    'datetimepicker',
    'DateTimePickerAndroid',
    'materialtimepicker',
    'materialdatepicker',
  ]);
  resolveTo('android', ['timepicker', 'datepicker'], { virtual: true });

  const { act, onPick } = openOn('android');
  await act(async () => {});
  expect(open.mock.calls).toEqual([
    [
      expect.objectContaining({
        value: AT_0700_IN_KOREA,
        timeZoneName: 'Asia/Seoul',
        is24Hour: true,
      }),
    ],
  ]);
  expect(onPick.mock.calls).toEqual([['08:30']]);
});

test('iOS’s wheel follows the app’s theme, and answers in Korea’s zone on Save', () => {
  resolveTo('ios', ['picker', 'datetimepicker']);
  const { view, fireEvent, onPick } = openOn('ios');
  const wheel = view.getByTestId('time-picker');
  expect(wheel.props).toMatchObject({
    date: AT_0700_IN_KOREA,
    mode: 'time',
    timeZoneName: 'Asia/Seoul',
    themeVariant: 'dark',
  });

  fireEvent(wheel, 'change', { nativeEvent: { timestamp: AT_0830_IN_KOREA } });
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(view.getByText('Save'));
  expect(onPick.mock.calls).toEqual([['08:30']]);
});
