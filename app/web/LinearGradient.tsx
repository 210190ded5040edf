import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  colors: string[];
}

/** The preview's react-native-linear-gradient: top to bottom, evenly spaced. */
const LinearGradient = ({ colors, style, ...rest }: Props): ReactElement => {
  const gradient = { backgroundImage: `linear-gradient(${colors.join()})` };
  return <View {...rest} style={[style, gradient as ViewStyle]} />;
};

export default LinearGradient;
