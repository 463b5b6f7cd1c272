import type { Handler } from '../core/handler';
import { consumeDailyQuota } from '../core/usage';
import { requireActiveUser } from '../core/users';
import { encodePhoto } from './encodePhoto';
import { createPhoto } from './photoStorage';

export const uploadPhoto: Handler<'uploadPhoto'> = {
  async prepare(_server, uid, input) {
    const files = await encodePhoto(Buffer.from(input.base64, 'base64'));
    return async (tx) => {
      // Profile setup uploads its photo before the user document exists.
      const user = await tx.find('users', uid);
      if (user) requireActiveUser(user);
      await consumeDailyQuota(tx, uid, 'photos');
      return { url: createPhoto(tx, uid, files) };
    };
  },
};
