import { createAction } from '@reduxjs/toolkit';

/** Once: the stored state is back, and the first frame is on the screen. */
export const appLaunched = createAction('app/launched');
/** Each return to the app after that. */
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');

/** The system's word on the network, at launch and on each change. */
export const connectivityChanged = createAction<boolean>(
  'app/connectivityChanged'
);
