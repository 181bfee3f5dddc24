type Operation = () => Promise<void>;

/** Returns a function that runs each operation once the previous one has settled. */
export function createSerialQueue(): (operation: Operation) => Promise<void> {
  let lastOperation = Promise.resolve();
  return (operation) => (lastOperation = lastOperation.then(operation, operation));
}
