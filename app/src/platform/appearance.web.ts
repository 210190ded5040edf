export const applyColorScheme = (choice: 'system' | 'light' | 'dark'): void => {
  document.documentElement.style.colorScheme =
    choice === 'system' ? '' : choice;
};
