import { useTextScale } from '@platform/textScale';

/** From this text size on, what sits side by side no longer fits and must stack. */
export const useIsLargeText = (): boolean => useTextScale().textScale > 1.3;
