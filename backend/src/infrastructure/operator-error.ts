/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {
  override readonly name: string = 'OperatorError';
}

/** Runs the body of an entry point, and exits with status 1 when it fails. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
