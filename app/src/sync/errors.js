/** A failure on the phone itself. `code` is a key of `describeError`. */
export class LocalError extends Error {
  constructor(code, message, cause) {
    super(message, { cause });
    this.name = "LocalError";
    this.code = code;
  }
}

/** Resolves to null where `request` fails with 404. */
export async function catchNotFound(request) {
  try {
    return await request;
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}
