import type { ErrorResponse } from '../../generated';

const NETWORK_MESSAGE = "We can't reach Blush Hour. Check your connection and try again.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again.';

/** A failed request. `message` is the sentence that the user sees. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  /** `status` is undefined when no response arrived. A proxy's `body` may have any shape. */
  constructor(
    readonly status: number | undefined,
    body?: Partial<ErrorResponse> | null,
  ) {
    super(body?.message ?? (status === undefined ? NETWORK_MESSAGE : UNEXPECTED_MESSAGE));
    this.code = body?.code ?? 'unknown';
    this.fields = body?.fields ?? {};
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500;
  }
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
