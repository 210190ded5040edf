import type { ReactElement } from 'react';
import { View } from 'react-native';

const WeekScreen = (): ReactElement => <View />;

export default WeekScreen;
