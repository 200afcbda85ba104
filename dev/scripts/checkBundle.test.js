const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const {checkBytecodeSize, checkSources} = require('./checkBundle');

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tuppence-bundle-'));

afterAll(() => fs.rmSync(directory, {recursive: true}));

function writeFile(content) {
  const filePath = path.join(directory, 'bundle');
  fs.writeFileSync(filePath, content);
  return filePath;
}

function writeSourceMap(source) {
  const map = {sources: [path.resolve('index.js'), path.resolve(source)]};
  return writeFile(JSON.stringify({sections: [{map}]}));
}

it('accepts bytecode of exactly 5.5 MB', () => {
  expect(checkBytecodeSize(writeFile(Buffer.alloc(5_500_000)))).toBe(5.5);
});

it('refuses bytecode one byte over 5.5 MB', () => {
  const bytecodePath = writeFile(Buffer.alloc(5_500_001));

  expect(() => checkBytecodeSize(bytecodePath)).toThrow(
    '5.500001 MB, over the limit of 5.5 MB',
  );
});

it.each([
  'dev/createFakeDevice.js',
  'src/App.test.jsx',
  'test/support/fakeApi.js',
])('refuses a bundle that holds %s', source => {
  expect(() => checkSources(writeSourceMap(source))).toThrow(source);
});

it('accepts a dev directory inside a package', () => {
  const sourceMapPath = writeSourceMap('node_modules/library/dev/index.js');

  expect(() => checkSources(sourceMapPath)).not.toThrow();
});
