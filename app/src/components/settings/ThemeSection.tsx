import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectThemeChoice, THEME_CHOICES, themeChosen } from '@store/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './Row';
import { Section } from './Section';

export const ThemeSection = (): ReactElement => {
  const dispatch = useAppDispatch();
  const { t } = useTranslation('settings');
  const chosen = useAppSelector(selectThemeChoice);
  return (
    <Section title={t('theme.title')} role="radiogroup">
      {THEME_CHOICES.map((choice) => (
        <Row
          key={choice}
          testID={`theme-${choice}`}
          label={t(`theme.${choice}`)}
          isChosen={choice === chosen}
          onPress={() => dispatch(themeChosen(choice))}
        />
      ))}
    </Section>
  );
};
