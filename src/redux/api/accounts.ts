import { defineLiveDocument } from './resources';

export const signUpResource = defineLiveDocument('signUps');
