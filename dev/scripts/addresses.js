const BASE_PORTS = {
  api: 8000,
  sites: 8001,
  metro: 8081,
  preview: 5173,
  console: 5174,
  mailbox: 1080,
  smtp: 1025,
};

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

/** Adding `portOffset` to every port lets several stacks run on one machine. */
function getAddresses(portOffset) {
  const ports = mapValues(BASE_PORTS, port => port + portOffset);
  return {ports, urls: mapValues(ports, port => `http://localhost:${port}`)};
}

const portOffset = Number(process.env.PORT_OFFSET ?? 0);

module.exports = {getAddresses, portOffset, ...getAddresses(portOffset)};
