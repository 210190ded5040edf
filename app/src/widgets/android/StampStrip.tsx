import type { WidgetFrame } from '@weather-prep/core';
import type { ReactElement } from 'react';

import { MARGIN } from './area';
import type { Area } from './area';
import { hex, Row, Words } from './parts';
import { fitText, lineHeight } from './textFit';

const SIZE = 11;
const PADDING = 3;

/** One line, shrunk if need be; two only where the smallest text would still be cut. */
const fitStamp = (
  stamp: string,
  { width, scale }: Area
): { size: number; lines: number; room: number } => {
  const room = width - 2 * MARGIN;
  const { size } = fitText(stamp, SIZE * scale, room, 1);
  return { ...fitText(stamp, size, room, 2), room };
};

export const stampHeight = ({ stamp }: WidgetFrame, area: Area): number => {
  if (stamp === null) return 0;
  const { size, lines } = fitStamp(stamp, area);
  return lines * lineHeight(size) + 2 * PADDING;
};

export const StampStrip = ({
  frame,
  area,
}: {
  frame: WidgetFrame;
  area: Area;
}): ReactElement => {
  const { colors } = area.theme;
  const stamp = frame.stamp ?? '';
  return (
    <Row
      width={area.width}
      height={stampHeight(frame, area)}
      paddingHorizontal={MARGIN}
      backgroundColor={hex(frame.expired ? colors.dangerFill : colors.bar)}>
      <Words
        text={stamp}
        color={frame.expired ? colors.danger : colors.textSoft}
        {...fitStamp(stamp, area)}
      />
    </Row>
  );
};
