import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { filesIn, read } from './files';

registerDynamicLanguage({ kotlin, swift });

// The parser marks what it could not place as ERROR, and what it had to assume as an empty leaf.
const faultsIn = (node) =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [`line ${node.range().start.line + 1}`]
    : node.children().flatMap(faultsIn);

test.each([...filesIn('android', /\.kt$/), ...filesIn('ios', /\.swift$/)])('%s parses', (path) => {
  expect(faultsIn(parse(path.endsWith('.kt') ? 'kotlin' : 'swift', read(path)).root())).toEqual([]);
});

test.each([
  ...filesIn('android', /\.xml$/),
  ...filesIn('ios', /\.(plist|entitlements|xcprivacy|storyboard|xcscheme)$/),
])('%s is well formed', (path) => {
  expect(XMLValidator.validate(read(path))).toBe(true);
});

test('both widgets read every field that the app writes', () => {
  const fields = read('src/platform/widgetReport.ts').match(/(?<=^ {2})\w+(?=:)/gm);
  expect(read('ios/HomeWidget/HomeReport.swift').match(/(?<=^ {2}let )\w+/gm)).toEqual(fields);
  const [kotlinReport] = filesIn('android', /HomeReport\.kt$/);
  expect(read(kotlinReport).match(/(?<=json\.get\w+\(")\w+/g)).toEqual(fields);
});
