const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.jsx?$/;
const MAX_BYTECODE_MEGABYTES = 5.5;

/** Throws if Metro's source map at `sourceMapPath` names a development or test file. */
function checkSources(sourceMapPath) {
  const {sections} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} names ${developmentSources.join(', ')}`);
  }
}

/** Returns the file's size in megabytes, and throws if that exceeds the limit. */
function checkBytecodeSize(bytecodePath) {
  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `${bytecodePath} is ${megabytes} MB, over the limit of ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
  return megabytes;
}

module.exports = {checkBytecodeSize, checkSources};
