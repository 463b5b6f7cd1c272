import { PHOTO_SIZES, photoIdSchema } from '@ayari/domain/photos/photoUrl';
import { z } from 'zod/v3';
import { getCollection } from '../core/collections';
import type { Endpoint } from '../core/feature';
import type { Server } from '../core/server';
import { getPhotoFileId } from './photoStorage';

const requestSchema = z.object({ id: photoIdSchema, size: z.enum(PHOTO_SIZES).default('full') });

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  // The bytes at a URL never change, and no shared cache may keep them.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

async function findPhotoFile(server: Server, path: string, size: unknown) {
  // Whether `path` starts with the function's name depends on the host that routed the request.
  const lastSegment = path.slice(path.lastIndexOf('/') + 1);
  const { data } = requestSchema.safeParse({ id: lastSegment, size });
  if (!data) return undefined;

  const fileId = getPhotoFileId(data.id, data.size);
  return (await getCollection(server.db, 'photoFiles').doc(fileId).get()).data();
}

/** Needs no sign-in, since an image view sends no token: the unguessable URL grants access. */
export const servePhoto: Endpoint = async (server, request, response) => {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    response.set('Allow', 'GET, HEAD').sendStatus(405);
    return;
  }
  const file = await findPhotoFile(server, request.path, request.query.size);
  if (file) response.set(PHOTO_HEADERS).send(Buffer.from(file.bytes));
  else response.sendStatus(404);
};
