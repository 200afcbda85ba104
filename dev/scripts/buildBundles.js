// `npm run bundle`: builds both release bundles, and fails if one holds development code
// or exceeds the bytecode limit.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {checkBytecodeSize, checkSources} = require('./checkBundle');

const EXAMPLE_API_URL = 'https://api.tuppence.example';
const HERMES_COMPILER_PATHS = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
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

const host = `${process.platform}-${process.arch}`;
for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  checkSources(`${bundlePath}.map`);
  console.log(`${bundlePath}: no development code`);
  if (HERMES_COMPILER_PATHS[host]) {
    const bytecodePath = compileBytecode(
      HERMES_COMPILER_PATHS[host],
      bundlePath,
    );
    const megabytes = checkBytecodeSize(bytecodePath);
    console.log(`${bytecodePath}: ${megabytes.toFixed(2)} MB of bytecode`);
  } else {
    console.log(`Bytecode size is unchecked: hermesc has no build for ${host}`);
  }
}
