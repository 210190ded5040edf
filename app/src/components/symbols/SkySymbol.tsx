import { SYMBOL_COLORS, useTheme } from '@assets/theme';
import { isPrecipitation } from '@weather-prep/core';
import type { Precipitation, Sky } from '@weather-prep/core';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

// Everything is drawn on a 48 × 48 grid.
const RAYS =
  'M24 5v4M24 39v4M5 24h4M39 24h4M10.6 10.6l2.8 2.8M34.6 34.6l2.8 2.8M10.6 37.4l2.8-2.8M34.6 13.4l2.8-2.8';
const MOON = 'M22 9a15.5 15.5 0 1 0 17 18.5A12.5 12.5 0 0 1 22 9z';
const CLOUD =
  'M14 37a8.5 8.5 0 0 1-1.3-16.9A11.5 11.5 0 0 1 35 19a9 9 0 0 1 0 18z';
const drop = (x: number): string => `M${x + 1.5} 36l-3 8`;
const flake = (x: number): string =>
  `M${x} 36.5v7M${x - 3} 38.3l6 3.4M${x - 3} 41.7l6-3.4`;

const FALL: Record<Precipitation, string> = {
  rain: drop(15) + drop(24) + drop(33),
  snow: flake(14) + flake(24) + flake(34),
  sleet: drop(14) + flake(24) + drop(34),
};

const LIGHT_AT: Partial<Record<Sky, string>> = {
  clear: 'translate(0 0)',
  partly: 'translate(1 1) scale(0.8)',
  cloudy: 'translate(17 1) scale(0.66)',
};

const cloudAt = (sky: Sky): string => {
  if (sky === 'partly') return 'translate(14 15) scale(0.7)';
  return isPrecipitation(sky) ? 'translate(0 -5)' : 'translate(-2 3)';
};

const Light = ({ night }: { night: boolean }): ReactElement =>
  night ? (
    <Path
      d={MOON}
      fill={SYMBOL_COLORS.moon}
      stroke={SYMBOL_COLORS.sun}
      strokeWidth={1.2}
      strokeLinejoin="round"
    />
  ) : (
    <>
      <Circle cx={24} cy={24} r={10} fill={SYMBOL_COLORS.sun} />
      <Path
        d={RAYS}
        stroke={SYMBOL_COLORS.sun}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );

interface Props {
  /** Null draws a dash: no data must never look like a clear sky. */
  sky: Sky | null | undefined;
  night?: boolean;
  size?: number;
  onSky?: boolean;
}

/** Decoration only: the row that holds it speaks the sky's name. */
export const SkySymbol = memo(
  ({ sky, night = false, size = 44, onSky = false }: Props): ReactElement => {
    const { colors, scheme } = useTheme();
    const onDark = onSky || scheme === 'dark';
    const edge = onDark
      ? {}
      : { stroke: SYMBOL_COLORS.cloudEdge, strokeWidth: 1.3 };
    const lightAt = sky && LIGHT_AT[sky];
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 48 48">
          {!sky && (
            <Path
              d="M18 24h12"
              stroke={onSky ? SYMBOL_COLORS.cloud : colors.outline}
              strokeWidth={2}
            />
          )}
          {lightAt ? (
            <G transform={lightAt}>
              <Light night={night} />
            </G>
          ) : null}
          {sky === 'overcast' && (
            <Path
              d={CLOUD}
              transform="translate(12 1) scale(0.75)"
              fill={SYMBOL_COLORS.darkCloud}
              {...edge}
            />
          )}
          {sky && sky !== 'clear' ? (
            <Path
              d={CLOUD}
              transform={cloudAt(sky)}
              fill={SYMBOL_COLORS.cloud}
              {...edge}
            />
          ) : null}
          {isPrecipitation(sky) && (
            <Path
              d={FALL[sky]}
              stroke={onDark ? SYMBOL_COLORS.dropOnSky : SYMBOL_COLORS.drop}
              strokeWidth={sky === 'rain' ? 2.6 : 1.7}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
    );
  }
);
