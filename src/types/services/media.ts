export interface PickedImage {
  uri: string;
  /** False when the picker could not load the file. Compressing such a file can crash. */
  isReadable: boolean;
}

export interface CompressedImage {
  uri: string;
  byteCount: number;
}

export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart field `file`. */
  fileUri: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

export interface MediaPlatform {
  /** Opens the gallery. Resolves an empty list when the user cancels. */
  pickImages(maxCount: number): Promise<PickedImage[] | 'denied'>;
  /** Converts to a JPEG whose long side is at most MAX_SIDE_PIXELS. */
  compressImage(uri: string): Promise<CompressedImage>;
  /** Resolves for every HTTP status. Rejects on a network failure and on abort. */
  uploadFile(request: FileUploadRequest): Promise<FileUploadResponse>;
}
