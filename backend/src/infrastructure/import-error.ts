import { OperatorError } from './operator-error';

/** An error in the data directory, which cancels the whole import. */
export class ImportError extends OperatorError {
  override readonly name = 'ImportError';
}

/** Runs `read`, and rethrows any failure as an `ImportError` that names the file. */
export async function nameFileInErrors<Result>(
  relativePath: string,
  read: () => Promise<Result>,
): Promise<Result> {
  try {
    return await read();
  } catch (cause) {
    throw new ImportError(`${relativePath}: ${getErrorMessage(cause)}`, { cause });
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
