import { FONTS, SIZES, useTheme } from '@assets/theme';
import { Icon } from '@components/common/Icon';
import { Touchable } from '@components/common/Touchable';
import { useTextScale } from '@platform/textScale';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

const LONGEST_QUERY = 60;
/** With larger text the longer placeholder would be cut. */
const MOST_SCALE_FOR_HINT = 1.2;

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export const SearchBox = ({ query, onChange }: Props): ReactElement => {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('places');
  const { textScale, manualTextScale } = useTextScale();
  const [isFocused, setIsFocused] = useState(false);
  const type = { color: colors.text, fontSize: 16 * manualTextScale };
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.outline },
        isFocused && [styles.focused, { outlineColor: colors.accent }],
      ]}>
      <Icon name="magnify" tone="textSoft" />
      <TextInput
        testID="region-search"
        aria-label={t('picker.search')}
        placeholder={t(
          textScale > MOST_SCALE_FOR_HINT
            ? 'picker.search'
            : 'picker.placeholder'
        )}
        placeholderTextColor={colors.textSoft}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={LONGEST_QUERY}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        style={[styles.input, type]}
      />
      {query ? (
        <Touchable
          aria-label={t('picker.clear')}
          onPress={() => onChange('')}
          style={styles.clear}>
          <Icon name="close-circle" size={20} tone="textSoft" />
        </Touchable>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginHorizontal: SIZES.margin,
    marginVertical: 12,
    paddingLeft: 12,
    borderRadius: 8,
    borderWidth: 1,
  },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -1 },
  input: {
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.row,
    paddingHorizontal: 6,
    fontFamily: FONTS.regular,
  },
  clear: { alignItems: 'center' },
});
