import { Refusal } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import type { TrustedContact } from '@ayari/domain/safety/documents';
import type { Handler } from '../core/handler';
import type { Transaction } from '../core/transaction';

async function listContacts(tx: Transaction, uid: string): Promise<TrustedContact[]> {
  const contactList = await tx.find('trustedContacts', uid);
  return contactList?.contacts ?? [];
}

export const addTrustedContact: Handler<'addTrustedContact'> = async (tx, user, contact) => {
  if ([user.phone, user.verified_phone].includes(contact.phone)) {
    throw new Refusal('contact_is_own_number');
  }
  const contacts = await listContacts(tx, user.id);
  const duplicate = contacts.find(({ phone }) => phone === contact.phone);
  if (duplicate) throw new Refusal('contact_exists', { name: duplicate.name });
  if (contacts.length >= LIMITS.trustedContacts) {
    throw new Refusal('too_many_contacts', { max: LIMITS.trustedContacts });
  }
  tx.set('trustedContacts', { id: user.id, contacts: [...contacts, contact] });
  return {};
};

export const removeTrustedContact: Handler<'removeTrustedContact'> = async (tx, user, input) => {
  const contacts = await listContacts(tx, user.id);
  tx.set('trustedContacts', {
    id: user.id,
    contacts: contacts.filter(({ phone }) => phone !== input.phone),
  });
  return {};
};
