import { GANGNAM } from './places';

export const SUBSCRIPTION = {
  summary: true,
  summaryTime: '07:00',
  rainNow: true,
  heavyRain: false,
  heavySnow: false,
  heatWave: false,
  coldWave: false,
  regionCode: GANGNAM,
  placeName: 'Gangnam-gu',
  lang: 'en',
};
