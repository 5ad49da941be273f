import type {
  FileUploadRequest,
  FileUploadResponse,
  MediaPlatform,
} from '../../types/services/media';
import { SECOND_MS } from '../../utils/duration';
import type { TokenManager } from '../account/tokenManager';
import { ApiError } from '../http/apiError';

// Longer than a request's timeout: progress stops while the system's send buffer drains.
export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

/** Resolves the response's JSON body, or rejects with an ApiError. */
export type FileSender = (request: FileUploadRequest) => Promise<unknown>;

/** A proxy may answer with HTML. */
function parseBody(body: string): object | undefined {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Does for uploads what the HTTP client's interceptors do for other requests. */
export function createFileSender(media: MediaPlatform, tokens: TokenManager): FileSender {
  async function sendWithToken(
    request: FileUploadRequest,
    accessToken: string,
  ): Promise<FileUploadResponse> {
    if (request.signal.aborted) {
      throw new ApiError(undefined);
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    request.signal.addEventListener('abort', abortRequest);
    let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
    try {
      return await media.uploadFile({
        ...request,
        headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
        signal: controller.signal,
        onProgress(progress) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
          request.onProgress(progress);
        },
      });
    } catch {
      throw new ApiError(undefined);
    } finally {
      clearTimeout(idleTimer);
    }
  }

  return async request => {
    const accessToken = tokens.getAccessToken();
    let response = await sendWithToken(request, accessToken);
    if (response.status === 401) {
      response = await sendWithToken(request, await tokens.refreshAccessToken(accessToken));
    }
    const body = parseBody(response.body);
    if (response.status >= 300 || !body) {
      throw new ApiError(response.status, body);
    }
    return body;
  };
}
