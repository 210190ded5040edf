import { useTheme } from '@assets/theme';
import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import { shareOf } from './plot';
import type { Plot } from './plot';

/** One figure against its threshold, where drawing hours would invent them. */
export const Gauge = ({ plot }: { plot: Plot }): ReactElement => {
  const { colors } = useTheme();
  const { value, level } = plot.condition;
  const x = (figure: number): string => `${100 * shareOf(plot, figure)}%`;
  const fill =
    level === 'needed' || level === 'maybe' ? colors.accent : colors.outline;
  return (
    <Svg width="100%" height={32}>
      <Rect x="0" y={9} width="100%" height={14} rx={3} fill={colors.bar} />
      {value !== null && (
        <Rect x="0" y={9} width={x(value)} height={14} rx={3} fill={fill} />
      )}
      <Line
        x1={x(plot.line)}
        x2={x(plot.line)}
        y1={0}
        y2={32}
        stroke={colors.warm}
        strokeWidth={2}
        strokeDasharray="5 4"
      />
    </Svg>
  );
};
