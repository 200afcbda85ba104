/** Returns `enqueue(operation)`, which starts an async operation after the earlier ones settle. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueue(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
