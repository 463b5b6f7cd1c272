import type { photoContract } from '@ayari/domain/photos/contract';
import type { Feature } from '../core/feature';
import { deletePhotoIfDue, eraseUserPhotos } from './cleanup';
import { servePhoto } from './servePhoto';
import { uploadPhoto } from './uploadPhoto';

export const photoFeature: Feature<keyof typeof photoContract> = {
  handlers: { uploadPhoto },
  endpoints: { photo: servePhoto },
  sweeps: [{ collection: 'photos', process: deletePhotoIfDue }],
  eraseUser: eraseUserPhotos,
};
