const { dirname } = require('node:path').posix;

const { paths } = require('./tsconfig.json').compilerOptions;

/** tsconfig's path aliases as `{ '@store': './src/store' }`, for Babel and Vite. */
module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    dirname(alias),
    dirname(folder),
  ])
);
