/** So long that a busy machine never makes a test stop waiting. */
export const PATIENT = { brief: 60_000, full: 60_000, call: 60_000 };
