import { appVersion } from '@platform/appVersion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote, Section } from './Section';

const CREDITS = ['weather', 'air', 'regions', 'artwork', 'app'] as const;

export const SourcesSection = (): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'sources' });
  return (
    <Section title={t('title')}>
      {CREDITS.map((credit) => (
        <Footnote
          key={credit}
          testID={`credit-${credit}`}
          title={t(`${credit}.name`, { version: appVersion() })}
          text={t(`${credit}.terms`)}
        />
      ))}
    </Section>
  );
};
