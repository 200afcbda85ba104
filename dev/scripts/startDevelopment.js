// `npm run dev`: prepares the database, then runs every service until Ctrl-C.
const {concurrently} = require('concurrently');

const {getAddresses, portOffset} = require('./addresses');
const {runPythonModule} = require('./python');
const {
  findBusyPort,
  getServerEnvironment,
  listServices,
  waitForServices,
} = require('./services');

const networkHost = process.env.DEV_HOST;
const addresses = getAddresses(portOffset, networkHost);

function getEnvironment() {
  const env = {
    ...getServerEnvironment(addresses),
    TUPPENCE_API_URL: addresses.urls.api,
    ...process.env,
  };
  if (networkHost) {
    // Seeded pictures and links contain the host, so each host has its own database.
    env.DATABASE_URL ??= `postgresql:///tuppence_dev_${networkHost.replace(/\W/g, '_')}`;
  }
  return env;
}

function printAddresses({urls}) {
  console.log(`
Tuppence is running. Ctrl-C stops it.

  App preview  ${urls.preview}
  Console      ${urls.console}
  Mailbox      ${urls.mailbox}  (sign-in links and text codes)
  API          ${urls.api}
  Demo shops   ${urls.sites}
  Metro        ${urls.metro}

  Demo login   shopper@example.com, or ${urls.preview}/?demo=shopper
  New account  any other address, or ${urls.preview}/?demo=new
  Operator     operator@example.com, or the console's demo button
`);
}

async function startDevelopment() {
  const busyPort = await findBusyPort(addresses);
  if (busyPort) {
    console.error(`Port ${busyPort} is in use: free it, or set PORT_OFFSET.`);
    process.exit(1);
  }

  const env = getEnvironment();
  console.log('Preparing the database…');
  runPythonModule(['dev.manage_database', 'prepare'], env);

  const metro = {
    name: 'metro',
    command: `react-native start --no-interactive --host ${addresses.listenHost} --port ${addresses.ports.metro}`,
  };
  const {result} = concurrently(
    [...listServices(addresses, env, {shouldReload: true}), metro],
    {prefixColors: 'auto'},
  );
  waitForServices(addresses).then(
    () => printAddresses(addresses),
    console.error,
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

startDevelopment();
