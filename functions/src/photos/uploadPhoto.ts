import type { Handler } from '../core/handler';
import { consumeDailyQuota } from '../core/usage';
import { encodePhoto } from './encodePhoto';
import { createPhoto } from './photoStorage';

export const uploadPhoto: Handler<'uploadPhoto'> = {
  async prepare(_server, _actor, input) {
    const files = await encodePhoto(Buffer.from(input.base64, 'base64'));
    return async (tx, actor) => {
      await consumeDailyQuota(tx, actor.id, 'photos');
      return { url: createPhoto(tx, actor.id, files) };
    };
  },
};
