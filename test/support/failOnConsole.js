// Fails a test that logs an error or a warning. One that expects a message mocks the method.
const {format} = require('node:util');

const messages = [];

function recordMessage(...values) {
  messages.push(new Error(format(...values)).stack);
}

beforeEach(() => {
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected log:\n${messages.splice(0).join('\n\n')}`);
  }
});
