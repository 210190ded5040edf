declare const __SAMPLE_WEATHER__: boolean;

export const BACKEND_URL = '/api';

export const IS_SAMPLE_BACKEND = __SAMPLE_WEATHER__;
