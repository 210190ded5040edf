export * from './model/bundle.ts';
export * from './model/fields.ts';
export * from './model/installs.ts';
export * from './model/region.ts';
export * from './numbers.ts';
export * from './rules/feelsLike.ts';
export * from './rules/grades.ts';
export * from './time.ts';
