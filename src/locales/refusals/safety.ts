import type { SafetyRefusalCode } from '@ayari/domain/safety/contract';
import type { RefusalTexts } from './refusalTexts';

export const safetyRefusals: RefusalTexts<SafetyRefusalCode> = {
  contact_exists: {
    en: 'This number is already saved for {{name}}.',
    fr: 'Ce numéro est déjà enregistré pour {{name}}.',
    sw: 'Namba hii tayari imehifadhiwa kwa jina la {{name}}.',
  },
  contact_is_own_number: {
    en: 'This is your own number. Enter the number of someone you trust.',
    fr: 'C’est votre propre numéro. Saisissez celui d’une personne de confiance.',
    sw: 'Hii ni namba yako mwenyewe. Weka namba ya mtu unayemwamini.',
  },
  too_many_contacts: {
    en: 'You can have {{max}} trusted contacts. Remove one first.',
    fr: 'Vous pouvez avoir {{max}} contacts de confiance. Retirez-en un d’abord.',
    sw: 'Unaweza kuweka watu {{max}} unaowaamini. Ondoa mmoja kwanza.',
  },
  too_many_blocks: {
    en: 'You can block {{max}} people. Unblock someone first.',
    fr: 'Vous pouvez bloquer {{max}} personnes. Débloquez-en une d’abord.',
    sw: 'Unaweza kuzuia watu {{max}}. Mwondolee mtu kizuizi kwanza.',
  },
};
