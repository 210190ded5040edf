// Every bundler tries the file `full.json` before this folder, so the base
// table stands in only until `npm run regions` has written the full one.
import type { RegionTable } from '../../table.ts';
import base from '../base.json';

export default base as RegionTable;
