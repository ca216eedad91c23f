// Every Swift and Kotlin file that this project writes or patches has to parse.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { syntaxErrors } from './syntaxErrors.mjs';

const ROOT = path.resolve(import.meta.dirname, '../..');

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const filesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => path.join(folder, file));

const patched = filesIn('patches').flatMap((patch) => read(patch).match(/(?<=^\+\+\+ b\/).+/gm));

for (const [language, extension, functionKeyword] of [
  ['swift', '.swift', 'func '],
  ['kotlin', '.kt', 'fun '],
]) {
  describe(language, () => {
    const files = [...filesIn('modules'), ...patched].filter((file) => file.endsWith(extension));

    for (const file of files)
      test(`${file} parses`, () => assert.deepEqual(syntaxErrors(language, read(file)), []));

    for (const [fault, damage] of Object.entries({
      'a lost brace': (source) => source.replace(/}\s*$/, ''),
      'a lost bracket': (source) => source.replace('"PlaindueDevice")', '"PlaindueDevice"'),
      'an open string': (source) => source.replace('"PlaindueDevice"', '"PlaindueDevice'),
      'a misspelt keyword': (source) => source.replaceAll(functionKeyword, 'function '),
    })) {
      test(`a file with ${fault} fails`, () => {
        const source = read(files.find((file) => file.includes('PlaindueDeviceModule')));
        assert.notDeepEqual(syntaxErrors(language, damage(source)), []);
      });
    }
  });
}
