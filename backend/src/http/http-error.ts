/** An expected failure of a request. The error handler sends it as the standard error body. */
export class HttpError extends Error {
  override readonly name: string = 'HttpError';

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    /** Maps each invalid field to a code that the app translates. */
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export class NotFoundError extends HttpError {
  constructor(entityName: string, id: string) {
    super(404, 'not_found', `${entityName} (${id}) does not exist`);
  }
}

export class InvalidInputError extends HttpError {
  constructor(message: string, fields?: Record<string, string>) {
    super(422, 'invalid_input', message, fields);
  }
}
