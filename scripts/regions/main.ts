import { rename, writeFile } from 'node:fs/promises';
import { relative, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import type { RegionTable } from '../../core/src/regions/table.ts';
import { buildTable } from './buildTable.ts';
import { buildFullTable } from './fullTable.ts';

const USAGE = `Usage: npm run regions -- FILE [--encoding NAME] [--out PATH]
       npm run regions -- --base [--out PATH]

FILE is KMA's grid workbook (격자_위경도, .xlsx) or a CSV saved from it. It comes
with the guide at https://www.data.go.kr/data/15084084/openapi.do, with no key.
--base rebuilds the committed table of provinces and districts.`;

// npm runs scripts from the project's root, wherever the user stands.
const userFolder = process.env.INIT_CWD ?? '.';

async function buildBaseTable(): Promise<RegionTable> {
  // Imported late, because it loads 26 MB of polygons.
  const { baseRows } = await import('./baseRows.ts');
  return buildTable('base', baseRows());
}

/** In one step, so that a running bundler never reads half a table. */
async function save(table: RegionTable, path: string): Promise<void> {
  const draft = `${path}.draft`;
  await writeFile(draft, `${JSON.stringify(table)}\n`);
  await rename(draft, path);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      base: { type: 'boolean' },
      encoding: { type: 'string' },
      out: { type: 'string' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== (values.base ? 0 : 1)) throw new Error(USAGE);

  const [file] = positionals;
  const table = file
    ? await buildFullTable(resolve(userFolder, file), values.encoding)
    : await buildBaseTable();
  const path = values.out
    ? resolve(userFolder, values.out)
    : fileURLToPath(
        new URL(
          `../../core/src/regions/tables/${table.kind}.json`,
          import.meta.url
        )
      );
  await save(table, path);
  console.log(
    `Wrote ${table.codes.length} regions and ${table.aliasRows.length} other names to ${relative(userFolder, path)}`
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
