import type { Handler } from '../core/handler';
import { saveUser } from '../core/users';

export const setLanguage: Handler<'setLanguage'> = (tx, actor, { language }) => {
  saveUser(tx, { ...actor, language });
  return {};
};

export const setSmsNotices: Handler<'setSmsNotices'> = (tx, actor, { sms_notices }) => {
  saveUser(tx, { ...actor, sms_notices });
  return {};
};
