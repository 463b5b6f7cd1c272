import * as logger from 'firebase-functions/logger';

type LogFields = Record<string, string | number | null>;

/** A provider's error can quote a phone number, a sign-in code or a token. */
export function redactNumbers(text: string): string {
  return text.replace(/\d(?:[ .-]?\d){5,}/g, '[redacted]');
}

/** `fields` hold names, ids and counts: never a user's input. */
export function logEvent(event: string, fields: LogFields): void {
  logger.info(event, fields);
}

export function logError(event: string, error: unknown, fields: LogFields = {}): void {
  const description = error instanceof Error ? (error.stack ?? error.message) : String(error);
  logger.write({ severity: 'ERROR', message: event, ...fields, error: redactNumbers(description) });
}
