import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { setFlagsFromString } from 'node:v8';

import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { Language, Parser } from 'web-tree-sitter';

export const APP = fileURLToPath(new URL('../../../app', import.meta.url));
export const MAIN = 'android/app/src/main';
export const IOS_FOLDERS = [
  'ios/WeatherPrep',
  'ios/WeatherPrepWidgets',
  'ios/Shared',
];

/** Paths are from app/. */
export const read = (path) => readFileSync(join(APP, path), 'utf8');

export const filesIn = (folder) =>
  readdirSync(join(APP, folder), { withFileTypes: true }).flatMap((entry) => {
    const path = `${folder}/${entry.name}`;
    if (entry.name === '.DS_Store') return [];
    return entry.isDirectory() ? filesIn(path) : [path];
  });

export const readPlist = (path) => plist.parse(read(path));

/** Every element is an array, and `android:name` is `name`. Throws on XML that is not well formed. */
export const readXml = (path) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(read(path), true);

const GRAMMARS = {
  swift: 'tree-sitter-wasms/out/tree-sitter-swift.wasm',
  ruby: 'tree-sitter-wasms/out/tree-sitter-ruby.wasm',
  kotlin: '@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
};

/** A function from source text to its syntax tree. */
export const parserFor = async (language) => {
  // Optimising the Swift grammar takes V8 seconds on Node 20, and crashes it on Node 24.
  setFlagsFromString('--no-wasm-tier-up --no-wasm-dynamic-tiering');
  await Parser.init();
  const parser = new Parser();
  parser.setLanguage(
    await Language.load(
      createRequire(import.meta.url).resolve(GRAMMARS[language])
    )
  );
  return (source) => parser.parse(source).rootNode;
};
