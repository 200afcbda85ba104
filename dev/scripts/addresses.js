const BASE_PORTS = {
  api: 8000,
  sites: 8001,
  metro: 8081,
  preview: 5173,
  console: 5174,
  mailbox: 1080,
  smtp: 1025,
};
const PHONE_SERVICE_NAMES = ['api', 'sites', 'metro', 'mailbox'];

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

/**
 * Adding `portOffset` to every port lets several stacks run on one machine. `networkHost`, this
 * machine's address on its network, opens the services that a phone needs to that network.
 */
function getAddresses(portOffset, networkHost) {
  const ports = mapValues(BASE_PORTS, port => port + portOffset);
  const urls = mapValues(ports, (port, name) => {
    const isExposed = networkHost && PHONE_SERVICE_NAMES.includes(name);
    return `http://${isExposed ? networkHost : 'localhost'}:${port}`;
  });
  return {ports, urls, listenHost: networkHost ? '0.0.0.0' : '127.0.0.1'};
}

const portOffset = Number(process.env.PORT_OFFSET ?? 0);

module.exports = {getAddresses, portOffset, ...getAddresses(portOffset)};
