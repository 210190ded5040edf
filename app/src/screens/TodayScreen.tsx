import type { ReactElement } from 'react';
import { View } from 'react-native';

const TodayScreen = (): ReactElement => <View />;

export default TodayScreen;
