/** Kept apart from the bytes, because the rules and handlers read it to check the uploader. */
export interface PhotoMetadata {
  id: string;
  /** Null once the uploader has deleted their account. */
  owner_id: string | null;
  /** Paths of the documents that show this photo, such as `cars/{id}`. */
  used_by: string[];
  created_at: number;
  /** When the sweep deletes the photo. Null while `used_by` has entries. */
  due_at: number | null;
}

/** One size of a photo, as JPEG. The id is `{photoId}_{size}`. */
export interface PhotoFile {
  id: string;
  bytes: Uint8Array;
}

export interface PhotoCollections {
  photos: PhotoMetadata;
  photoFiles: PhotoFile;
}
