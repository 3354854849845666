/** A failed call. Status 0 means no usable reply: unreachable, timed out or unparsable. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** The server's, with `not_member` and `workspace_deleted`. */
  readonly epoch?: string;

  constructor(status: number, code: string, message: string, epoch?: string) {
    super(message);
    this.name = "ApiError";
    this.status = status;
    this.code = code;
    this.epoch = epoch;
  }
}
