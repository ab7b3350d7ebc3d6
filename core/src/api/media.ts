export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** The answer to `POST /media`, which takes a multipart form with one image in the field `file`. */
export interface UploadedImage {
  /** A path on the API's address. Anyone who has it can open it. */
  url: string;
  width: number;
  height: number;
}

export type MediaErrorCode = 'notAnImage' | 'tooLarge' | 'mediaFull' | 'rateLimited';
