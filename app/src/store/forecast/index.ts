export { refreshForecast } from './refresh';
export {
  selectBundle,
  selectForecastFailure,
  selectIsRefreshing,
} from './selectors';
export { bundleReceived } from './slice';
