/** A failed API call. `status` is null when no answer came from the Cubemark server. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fields = {}, retryAfterSeconds = null, cause }) {
    super(message, { cause });
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.fields = fields ?? {};
    this.retryAfterSeconds = retryAfterSeconds;
  }

  get isUnreachable() {
    return this.status === null;
  }

  /** True when the same request can succeed later without any change. */
  get isRetryable() {
    return this.isUnreachable || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}
