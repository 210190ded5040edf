export { selectArePrefsUnsaved, selectPending } from './selectors';
export { serverDataDeletionQueued, statsDeletionQueued } from './slice';
