import { getPhotoPath, type PhotoSize } from '@ayari/domain/photos/photoUrl';
import { getSetup } from '../services/setup';

/** A photo URL is stored without a host; this adds the server's. */
export function usePhotoUri(url: string | null, size: PhotoSize): string | null {
  return url === null ? null : getSetup().config.functionsUrl + getPhotoPath(url, size);
}
