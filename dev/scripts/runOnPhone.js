// `npm run android` and `npm run ios`: install a debug build that uses the running stack.
const {spawnSync} = require('node:child_process');

const {ports} = require('./addresses');

function runCommand(command, commandArguments) {
  const {error, status} = spawnSync(command, commandArguments, {
    stdio: 'inherit',
  });
  if (error) {
    console.error(
      `${command} did not start (${error.code}): check that it is on PATH.`,
    );
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

const [platform, ...options] = process.argv.slice(2);

if (platform === 'android') {
  // Makes localhost, on an emulator or a connected phone, reach this machine.
  for (const port of [ports.api, ports.sites, ports.mailbox]) {
    runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
}
runCommand('react-native', [
  `run-${platform}`,
  '--no-packager',
  `--port=${ports.metro}`,
  ...options,
]);
