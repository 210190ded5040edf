export { refreshForecast } from './refresh';
export {
  selectBundle,
  selectForecastFailure,
  selectIsRefreshing,
} from './selectors';
