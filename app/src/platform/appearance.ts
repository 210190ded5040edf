import { Appearance } from 'react-native';

/** Makes the system's own dialogs, pickers and keyboard follow the app's choice. */
export const applyColorScheme = (choice: 'system' | 'light' | 'dark'): void =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
