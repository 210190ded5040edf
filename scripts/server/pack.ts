import { buildPackage } from './buildPackage.ts';

console.log(await buildPackage('dist'));
