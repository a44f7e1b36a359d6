const FINAL_STATUSES = [400, 403, 404, 413, 422];

/** `code` is the server's, or `unreachable` when no answer of our server's came in time. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
    /** What the aggregator said of it. */
    readonly bankMessages?: string[],
  ) {
    super(message);
  }

  /** The same request would be refused again. */
  get isFinal(): boolean {
    return this.status !== undefined && FINAL_STATUSES.includes(this.status);
  }
}

export const unreachable = (): ApiError => new ApiError("unreachable", "Can't reach the server.");
