import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { format } from 'prettier';

import { describeApi, OPENAPI_FILE } from './openApi.ts';

const filepath = fileURLToPath(OPENAPI_FILE);
await writeFile(
  filepath,
  await format(JSON.stringify(await describeApi()), { filepath })
);
