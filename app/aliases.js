const path = require('node:path');
const { paths } = require('./tsconfig.json').compilerOptions;

const folderOf = (pattern) => pattern.replace('/*', '');

// tsconfig.json is the one list of import aliases; Babel and Vite read it through this file.
module.exports = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    folderOf(alias),
    path.join(__dirname, folderOf(target)),
  ])
);
