import { Notice } from '@components/common/Notice';
import { useEffect } from 'react';
import type { ComponentProps, ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A notice that a screen reader also speaks as it appears. */
export const Outcome = (props: ComponentProps<typeof Notice>): ReactElement => {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(props.text),
    [props.text]
  );
  return <Notice {...props} />;
};
