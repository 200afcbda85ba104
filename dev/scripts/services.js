const net = require('node:net');
const os = require('node:os');
const path = require('node:path');

const waitOn = require('wait-on');

const {SERVER_DIRECTORY} = require('./python');

/** Returns the server settings that depend on the stack's ports. */
function getServerEnvironment({ports, urls}) {
  return {
    PUBLIC_URL: urls.api,
    APP_LAUNCH_URL: urls.preview,
    CONSOLE_URL: urls.console,
    DEMO_SITES_URL: urls.sites,
    FEE_GATEWAY_URL: `${urls.sites}/fee-gateway`,
    SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  };
}

/** Without reloading, a development build is served whole, so that each test's page loads quickly. */
function getViteCommand(name, port, shouldReload) {
  const config = `--config dev/${name}/vite.config.mjs`;
  if (shouldReload) {
    return `vite ${config}`;
  }
  const options = `${config} --logLevel error --outDir "${path.join(os.tmpdir(), `tuppence-${name}-${port}`)}"`;
  return `NODE_ENV=development vite build ${options} --mode development --minify false --emptyOutDir && vite preview ${options} --port ${port}`;
}

/** Returns the commands, for `concurrently`, of every service except Metro. */
function listServices({ports, listenHost}, env, {shouldReload = false} = {}) {
  const uvicornOptions = shouldReload
    ? '--log-level warning --reload --reload-dir tuppence --reload-dir dev'
    : '--log-level warning';
  const schedulePath = path.join(os.tmpdir(), `tuppence-beat-${ports.api}`);
  const pythonCommands = {
    api: `uvicorn dev.api:app --host ${listenHost} --port ${ports.api} ${uvicornOptions}`,
    sites: `uvicorn dev.sites:app --host ${listenHost} --port ${ports.sites} ${uvicornOptions}`,
    worker: `celery --quiet --app dev.worker worker --concurrency 2 --beat --schedule "${schedulePath}"`,
  };
  return [
    ...Object.entries(pythonCommands).map(([name, command]) => ({
      name,
      command: `.venv/bin/python -m ${command}`,
      cwd: SERVER_DIRECTORY,
      env,
    })),
    {
      name: 'mailbox',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web-ip ${listenHost} --web ${ports.mailbox}`,
    },
    ...['preview', 'console'].map(name => ({
      name,
      command: getViteCommand(name, ports[name], shouldReload),
      env,
    })),
  ];
}

function waitForServices({ports}) {
  return waitOn({
    resources: ['api', 'sites', 'mailbox', 'preview', 'console'].map(
      name => `tcp:127.0.0.1:${ports[name]}`,
    ),
    timeout: 300_000,
  });
}

function isPortFree(port) {
  return new Promise(resolve => {
    const server = net.createServer();
    server.once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

async function findBusyPort({ports}) {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      return port;
    }
  }
  return null;
}

module.exports = {
  findBusyPort,
  getServerEnvironment,
  listServices,
  waitForServices,
};
