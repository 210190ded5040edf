import { withFullTable } from '../regions/withFullTable.ts';
import { BYTECODE_BUDGET, releaseBytecodeSize } from './bytecode.ts';

await withFullTable(async (table) => {
  for (const platform of ['android', 'ios'] as const) {
    const size = await releaseBytecodeSize(platform);
    console.log(
      `${platform}: ${size} bytes of bytecode with the ${table} region table, of ${BYTECODE_BUDGET} allowed`
    );
    if (size > BYTECODE_BUDGET) process.exitCode = 1;
  }
});
