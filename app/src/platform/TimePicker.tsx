import { useTheme } from '@assets/theme';
import { koreaClock } from '@weather-prep/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { TimePickerProps } from './timePickerProps';

/** The picker takes a whole date. Any day will do, as Korea has no daylight saving. */
const ANY_DAY = '2027-01-01';

export const TimePicker = ({
  isOpen,
  time,
  onPick,
  onCancel,
}: TimePickerProps): ReactElement => {
  const { t } = useTranslation('settings');
  const { scheme, colors } = useTheme();
  return (
    <DateTimePickerModal
      testID="time-picker"
      mode="time"
      is24Hour
      isVisible={isOpen}
      date={new Date(`${ANY_DAY}T${time}:00+09:00`)}
      timeZoneName="Asia/Seoul"
      onConfirm={(picked) => onPick(koreaClock(picked.getTime()))}
      onCancel={onCancel}
      isDarkModeEnabled={scheme === 'dark'}
      themeVariant={scheme}
      buttonTextColorIOS={colors.accent}
      confirmTextIOS={t('save')}
      cancelTextIOS={t('cancel')}
    />
  );
};
