// A Jest transformer for libraries that need nothing from Babel's plugins. It takes a tenth of the time.
const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

const OPTIONS = { format: 'cjs', jsx: 'automatic', supported: { 'dynamic-import': false } };

module.exports = {
  getCacheKey: (source) =>
    createHash('sha1')
      .update(version + JSON.stringify(OPTIONS) + source)
      .digest('hex'),
  process: (source, file) => ({
    code: transformSync(source, { ...OPTIONS, loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx' }).code,
  }),
};
