import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import type { ViewProps } from 'react-native';

// A browser reads a label only on an element with a role; a phone would say "image".
const ROLE = Platform.OS === 'web' ? 'img' : undefined;

/** Figures that a screen reader says as one sentence, since "−5°" is read as "5". */
export const Spoken = ({
  label,
  ...rest
}: ViewProps & { label: string }): ReactElement => (
  <View accessible role={ROLE} aria-label={label} {...rest} />
);
