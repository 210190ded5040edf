import type { ReactElement } from 'react';
import { View } from 'react-native';

const SettingsScreen = (): ReactElement => <View />;

export default SettingsScreen;
