export { summaryTimeChosen } from './choices';
export { switchAlert } from './permission';
export * from './selectors';
