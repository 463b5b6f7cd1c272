import { z } from 'zod/v3';
import { accountContract } from './accounts/contract';
import { alertContract } from './alerts/contract';
import { chatContract } from './chat/contract';
import { photoContract } from './photos/contract';
import { ratingContract } from './ratings/contract';
import { rentalContract } from './rentals/contract';
import { rideContract } from './rides/contract';
import { safetyContract } from './safety/contract';
import { walletContract } from './wallet/contract';
import { idSchema } from './schemas';

/** Every callable, with its input and output. Handlers, calls and forms take their types here. */
export const contract = {
  ...accountContract,
  ...alertContract,
  ...chatContract,
  ...photoContract,
  ...ratingContract,
  ...rentalContract,
  ...rideContract,
  ...safetyContract,
  ...walletContract,
};

export type Contract = typeof contract;
export type CallableName = keyof Contract;
/** What a caller sends. */
export type CallInput<Name extends CallableName> = z.input<Contract[Name]['input']>;
/** What a handler receives, after validation and cleaning. */
export type ParsedInput<Name extends CallableName> = z.output<Contract[Name]['input']>;
export type CallOutput<Name extends CallableName> = z.output<Contract[Name]['output']>;

export const CALLABLE_NAMES = Object.keys(contract) as CallableName[];

/** The body of every call. */
export const envelopeSchema = z.object({ request_id: idSchema, input: z.unknown() }).strict();
