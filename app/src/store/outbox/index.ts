export { selectPending } from './selectors';
export { serverDataDeletionQueued, statsDeletionQueued } from './slice';
