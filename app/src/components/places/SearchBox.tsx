import { FONTS, SIZES, useTheme } from '@assets/theme';
import { Icon } from '@components/common/Icon';
import { Touchable } from '@components/common/Touchable';
import { useTextScale } from '@platform/textScale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

const LONGEST_QUERY = 60;

interface Props {
  query: string;
  onChange: (query: string) => void;
}

export const SearchBox = ({ query, onChange }: Props): ReactElement => {
  const { colors, scheme } = useTheme();
  const { t } = useTranslation('places');
  const type = {
    color: colors.text,
    fontSize: 16 * useTextScale().manualTextScale,
  };
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor: colors.outline },
      ]}>
      <Icon name="magnify" tone="textSoft" />
      <TextInput
        testID="region-search"
        aria-label={t('picker.search')}
        placeholder={t('picker.placeholder')}
        placeholderTextColor={colors.textSoft}
        value={query}
        onChangeText={onChange}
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.row,
    paddingHorizontal: 6,
    fontFamily: FONTS.regular,
  },
  clear: { alignItems: 'center' },
});
