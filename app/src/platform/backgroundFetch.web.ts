// A closed page is never woken.
export const startWakeUps = async (): Promise<void> => {};
export const stopWakeUps = async (): Promise<void> => {};
export const registerHeadlessWakeUp = (): void => {};
