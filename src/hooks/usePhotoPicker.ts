import { useState } from 'react';
import { pickPhotoUris, requestCameraAccess, shrinkPhoto } from '../services/photos';
import type { LocalPhoto, PhotoSource } from '../types/photos';

export type PhotoPickError = 'unreadable' | 'tooMany' | 'cameraDenied' | 'cameraFailed';

/** Both fields are empty if the user cancelled, and both are set if only some files were usable. */
interface PhotoPickResult {
  photos: LocalPhoto[];
  error: PhotoPickError | null;
}

async function shrinkPhotos(uris: string[], maxCount: number): Promise<PhotoPickResult> {
  const result: PhotoPickResult = { photos: [], error: uris.length > maxCount ? 'tooMany' : null };
  // Sequential, because a low-end phone has memory for only one decoded camera photo.
  for (const uri of uris.slice(0, maxCount)) {
    try {
      result.photos.push(await shrinkPhoto(uri));
    } catch {
      result.error = 'unreadable';
    }
  }
  return result;
}

export function usePhotoPicker() {
  const [status, setStatus] = useState<'idle' | 'picking' | 'shrinking'>('idle');

  async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
    setStatus('picking');
    try {
      if (source === 'camera' && !(await requestCameraAccess())) {
        return { photos: [], error: 'cameraDenied' };
      }
      const uris = await pickPhotoUris(source, maxCount);
      setStatus('shrinking');
      return await shrinkPhotos(uris, maxCount);
    } catch {
      return { photos: [], error: source === 'camera' ? 'cameraFailed' : 'unreadable' };
    } finally {
      setStatus('idle');
    }
  }

  return { status, pickPhotos };
}
