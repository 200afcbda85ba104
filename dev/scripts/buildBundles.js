// `npm run bundle`: builds both release bundles, and fails if one holds development code.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_PATH_PATTERN = /^(dev|test)\/|^src\/.*\.test\.jsx?$/;
const EXAMPLE_API_URL = 'https://api.tuppence.example';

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

for (const platform of ['android', 'ios']) {
  const bundlePath = buildBundle(platform);
  const developmentSources = listDevelopmentSources(bundlePath);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
  const megabytes = (fs.statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${bundlePath}: ${megabytes} MB, no development code`);
}
