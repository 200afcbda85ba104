// Runs a shell command against a temporary stack: free ports and a new, seeded database.
// The first argument is the command. Any others are quoted and appended to it.
const {randomInt} = require('node:crypto');

const {concurrently} = require('concurrently');

const {getAddresses} = require('./addresses');
const {runPythonModule} = require('./python');
const {
  findBusyPort,
  getServerEnvironment,
  listServices,
  waitForServices,
} = require('./services');

async function findFreePortOffset() {
  // Keeps every port above those that browsers block and below the ephemeral range.
  const portOffset = randomInt(10_000, 24_000);
  const busyPort = await findBusyPort(getAddresses(portOffset));
  return busyPort ? findFreePortOffset() : portOffset;
}

function getTestDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/tuppence_test_${process.pid}`;
  return url.href;
}

async function runWithTestStack([command, ...additionalArguments]) {
  const portOffset = await findFreePortOffset();
  const addresses = getAddresses(portOffset);
  const env = {
    ...getServerEnvironment(addresses),
    DATABASE_URL: getTestDatabaseUrl(),
    PORT_OFFSET: String(portOffset),
  };
  runPythonModule(['dev.manage_database', 'prepare'], env);

  const services = concurrently(listServices(addresses, env), {
    raw: true,
    killOthersOn: ['failure', 'success'],
  });
  const servicesExited = Promise.allSettled([services.result]);
  try {
    await Promise.race([
      waitForServices(addresses),
      servicesExited.then(() =>
        Promise.reject(new Error('A service exited during start-up.')),
      ),
    ]);
    const [{status}] = await Promise.allSettled([
      concurrently([{command: `${command} {@}`, env}], {
        raw: true,
        additionalArguments,
      }).result,
    ]);
    process.exitCode = status === 'fulfilled' ? 0 : 1;
  } finally {
    services.commands.forEach(service => service.kill('SIGKILL'));
    await servicesExited;
    runPythonModule(['dev.manage_database', 'drop'], env);
  }
}

runWithTestStack(process.argv.slice(2));
