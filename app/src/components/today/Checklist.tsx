import { useTheme } from '@assets/theme';
import { Notice } from '@components/common/Notice';
import { PanelBar } from '@components/common/PanelBar';
import { PackBox } from '@components/forecast/PackBox';
import { VerdictRow } from '@components/forecast/VerdictRow';
import type { OpenEvidence } from '@components/forecast/VerdictRow';
import { useIsFocused } from '@react-navigation/native';
import { noteLook, selectVerdicts } from '@store/checklist';
import { selectForecastFailure } from '@store/forecast';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  activeWarnings,
  checklistOrder,
  oneUmbrellaWillDo,
} from '@weather-prep/core';
import type { ForecastBundle, Instant } from '@weather-prep/core';
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PackedCount } from './PackedCount';
import { useSteadyOrder } from './useSteadyOrder';

interface Props {
  bundle: ForecastBundle;
  now: Instant;
  onOpen: OpenEvidence;
}

export const Checklist = ({ bundle, now, onOpen }: Props): ReactElement => {
  const { t } = useTranslation('forecast');
  const { card, border } = useTheme().colors;
  const dispatch = useAppDispatch();
  const verdicts = useAppSelector(selectVerdicts);
  const failure = useAppSelector(selectForecastFailure);
  const isFocused = useIsFocused();
  const { order, hold, release } = useSteadyOrder(
    checklistOrder(verdicts, activeWarnings(bundle, now)).map(
      ({ item }) => item
    )
  );

  useEffect(() => {
    if (isFocused) dispatch(noteLook());
  }, [dispatch, isFocused, bundle, failure]);

  const cards = [...verdicts].sort(
    (a, b) => order.indexOf(a.item) - order.indexOf(b.item)
  );
  return (
    <View
      testID="checklist"
      onTouchStart={hold}
      onTouchEnd={release}
      onTouchCancel={release}
      style={{ backgroundColor: card }}>
      <PanelBar title={t('checklist')}>
        <PackedCount verdicts={verdicts} />
      </PanelBar>
      {cards.map((verdict) => (
        <View key={verdict.item} style={[styles.card, { borderColor: border }]}>
          <VerdictRow
            verdict={verdict}
            testID={`item-${verdict.item}`}
            onOpen={onOpen}
          />
          <PackBox item={verdict.item} testID={`pack-${verdict.item}`} />
        </View>
      ))}
      {oneUmbrellaWillDo(verdicts) && (
        <Notice icon="lightbulb-outline" text={t('dualUse')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderBottomWidth: 1 },
});
