const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

const babel = createTransformer({
  configFile: path.join(__dirname, 'babel.config.js'),
  // Metro handles `import()` itself.
  plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
});

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const settings = hashOf(
  ...[__filename, 'babel.config.js', 'aliases.js', 'tsconfig.json', '../package-lock.json'].map(
    (name) => readFileSync(path.resolve(__dirname, name))
  )
);

// babel-jest's own key includes the Jest project, so iOS and Android would each compile every file.
module.exports = {
  canInstrument: true,
  process: babel.process,
  // Compiled code holds absolute paths, so two checkouts must not share it.
  getCacheKey: (source, file, { instrument }) => hashOf(settings, instrument, file, source),
};
