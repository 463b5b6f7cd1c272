export type PhotoSource = 'camera' | 'library';

/** An upright JPEG without metadata, small enough to upload and to keep in an outbox. */
export interface LocalPhoto {
  base64: string;
  width: number;
  height: number;
}
