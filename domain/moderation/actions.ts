import { GENDERS, type Gender } from '../accounts/documents';
import { idSchema } from '../schemas';

/** The collections that each action accepts as its target. */
const TARGET_COLLECTIONS = {
  refund: ['bookings', 'rentals'],
  release: ['bookings', 'rentals'],
  'hide rating': ['ratings'],
  'set gender': ['users'],
} as const;

type ActionName = keyof typeof TARGET_COLLECTIONS;

const ACTION_NAMES = Object.keys(TARGET_COLLECTIONS) as ActionName[];

export interface ActionTarget {
  collection: (typeof TARGET_COLLECTIONS)[ActionName][number];
  id: string;
}

export type Action =
  | { name: Exclude<ActionName, 'set gender'>; target: ActionTarget }
  | { name: 'set gender'; target: ActionTarget; gender: Gender };

/** The moderator's text. A field that is missing or is not a string is empty. */
export interface ActionInput {
  action: string;
  target: string;
  gender: string;
}

/** Ignores case, spaces, hyphens and underscores. */
function isSameKeyword(typedText: string, keyword: string): boolean {
  const foldKeyword = (text: string) => text.toLowerCase().replace(/[\s_-]/g, '');
  return foldKeyword(typedText) === foldKeyword(keyword);
}

function findKeyword<Keyword extends string>(keywords: readonly Keyword[], typedText: string) {
  return keywords.find((keyword) => isSameKeyword(typedText, keyword));
}

export function readActionInput(fields: Record<string, unknown>): ActionInput {
  function readField(name: keyof ActionInput): string {
    const value = Object.entries(fields).find(([key]) => isSameKeyword(key, name))?.[1];
    return typeof value === 'string' ? value : '';
  }
  return { action: readField('action'), target: readField('target'), gender: readField('gender') };
}

/** The id keeps its case, because Firestore ids are case-sensitive. */
function parseTarget(name: ActionName, path: string): ActionTarget | undefined {
  const [typedCollection = '', id = '', ...extraSegments] = path.split(/[\s/]+/).filter(Boolean);
  const collection = findKeyword(TARGET_COLLECTIONS[name], typedCollection);
  const hasValidId = extraSegments.length === 0 && idSchema.safeParse(id).success;
  return collection && hasValidId ? { collection, id } : undefined;
}

/** `error` is shown to the moderator. */
export function parseAction(input: ActionInput): Action | { error: string } {
  const name = findKeyword(ACTION_NAMES, input.action);
  if (!name)
    return { error: `Set the string field "action" to one of: ${ACTION_NAMES.join(', ')}.` };

  const target = parseTarget(name, input.target);
  if (!target) {
    const paths = TARGET_COLLECTIONS[name].map((collection) => `${collection}/<id>`);
    return { error: `Set the string field "target" to ${paths.join(' or ')}.` };
  }
  if (name !== 'set gender') return { name, target };

  const gender = findKeyword(GENDERS, input.gender);
  if (!gender) return { error: `Set the string field "gender" to one of: ${GENDERS.join(', ')}.` };
  return { name, target, gender };
}
