import type { Language } from '@ayari/domain/languages';

/** A code without a text in every language fails the type check. */
export type RefusalTexts<Code extends string> = Record<Code, Record<Language, string>>;
