import type { User } from '@ayari/domain/accounts/documents';
import type { CallableName, CallOutput, Contract, ParsedInput } from '@ayari/domain/contract';
import type { Refusal } from '@ayari/domain/errors';
import type { Server } from './server';
import type { Transaction } from './transaction';

export interface Caller {
  uid: string | null;
  ip: string;
}

/**
 * A thrown `Refusal` discards the transaction. A returned one commits it and then refuses, which is
 * how a failed attempt gets counted.
 */
export type CommandResult<Output> = Output | Refusal | Promise<Output | Refusal>;

/** A command with slow work to do first, outside its transaction: a provider look-up, a decode. */
interface PreparedHandler<Actor, Input, Output> {
  prepare: (
    server: Server,
    actor: Actor,
    input: Input,
  ) => Promise<(tx: Transaction, actor: Actor) => CommandResult<Output>>;
}

export type CommandHandler<Actor, Input, Output> =
  | ((tx: Transaction, actor: Actor, input: Input) => CommandResult<Output>)
  | PreparedHandler<Actor, Input, Output>;

export interface HandlerByKind<Input, Output> {
  command: CommandHandler<User, Input, Output>;
  payment: CommandHandler<User, Input, Output>;
  /** The actor is a uid, because the user's document may not exist. */
  account: CommandHandler<string, Input, Output>;
  query: (server: Server, actor: User, input: Input) => Promise<Output>;
  public: (server: Server, caller: Caller, input: Input) => Promise<Output>;
}

export type Handler<Name extends CallableName> = HandlerByKind<
  ParsedInput<Name>,
  CallOutput<Name>
>[Contract[Name]['kind']];

export type Handlers<Names extends CallableName> = { [Name in Names]: Handler<Name> };
