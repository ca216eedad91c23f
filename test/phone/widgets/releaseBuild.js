// Jest compiles for development, so the layouts under test are compiled here, as a release is.
import { readFileSync } from 'node:fs';
import { transformSync } from '@babel/core';

export function compileForRelease(filename, platform, edit = (source) => source) {
  const caller = {
    name: 'metro',
    bundler: 'metro',
    engine: 'hermes',
    platform,
    isDev: false,
    supportsReactCompiler: true,
  };
  return transformSync(edit(readFileSync(filename, 'utf8')), { filename, caller, envName: 'production' })
    .code;
}

export function evaluate(code) {
  const exports = {};
  new Function('exports', 'require', code)(exports, require);
  return exports;
}
