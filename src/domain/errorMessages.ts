import {getErrorCode} from '../utils/AppError';
import type {ErrorCode} from '../utils/AppError';

export const OFFLINE_MESSAGE = "You're offline — your library still works";

const MESSAGES: Record<ErrorCode, string> = {
  canceled: 'Canceled',
  timeout: 'The catalog took too long to answer.',
  unreachable: OFFLINE_MESSAGE,
  rateLimited: 'Too many requests, try again in a minute.',
  quotaExhausted: 'Download limit reached for now.',
  keyRejected: 'The catalog turned this version of Cuelight away. Look for an app update.',
  queryTooShort: 'That title is too short for the catalog. Add the year, like “Up 2009”.',
  subtitleNotFound: 'This subtitle is no longer in the catalog. Try another one.',
  serverError: 'The catalog is having trouble. Try again in a little while.',
  invalidResponse: "The catalog's answer couldn't be read. Your Wi-Fi may need you to sign in.",
  fileTooLarge: 'This file is larger than 5 MB',
  invalidSrt: "This file isn't a valid SRT",
  fileNotFound: 'File not found',
  readFailed: "This file couldn't be read",
  writeFailed: "Couldn't save to this device. Check its free space and try again.",
  lowStorage: 'Not enough storage. Free up some space and try again.',
  storeTooNew: 'A newer version of Cuelight saved your library. Update the app to open it.',
};

/** Returns the text that viewers see for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const code = getErrorCode(error);
  return code === null ? 'Something went wrong. Try again.' : MESSAGES[code];
}
