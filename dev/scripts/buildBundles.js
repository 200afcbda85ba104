// `npm run bundle`: builds both release bundles, and fails if one holds development code
// or exceeds the bytecode limit.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.jsx?$/;
const EXAMPLE_API_URL = 'https://api.tuppence.example';
const MAX_BYTECODE_MEGABYTES = 5.5;
const HERMES_COMPILER_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  fs.mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {
      stdio: 'inherit',
      env: {TUPPENCE_API_URL: EXAMPLE_API_URL, ...process.env},
    },
  );
  return bundlePath;
}

function listDevelopmentSources(bundlePath) {
  const {sections} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEVELOPMENT_PATH_PATTERN.test(source));
}

/** Uses the flags of a native release build. */
function compileBytecode(compilerPath, bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    require.resolve(`hermes-compiler/hermesc/${compilerPath}`),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );
  return bytecodePath;
}

function checkBytecodeSize(bundlePath) {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMES_COMPILER_PATHS[host]) {
    console.log(`Bytecode size is unchecked: hermesc has no build for ${host}`);
    return;
  }
  const bytecodePath = compileBytecode(HERMES_COMPILER_PATHS[host], bundlePath);
  const megabytes = fs.statSync(bytecodePath).size / 1e6;
  const summary = `${bytecodePath}: ${megabytes.toFixed(2)} MB of bytecode`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(`${summary} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
  console.log(summary);
}

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const developmentSources = listDevelopmentSources(bundlePath);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${bundlePath}: ${megabytes} MB, no development code`);
  checkBytecodeSize(bundlePath);
}
