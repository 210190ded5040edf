import type { HostInstance } from 'react-native';

export const moveFocusTo = (view: HostInstance | null): void => view?.focus();
