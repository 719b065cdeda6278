import * as v from 'valibot';
import {isRecord, parseJson} from '../rules/json';
import {draftSchema} from '../rules/note/schemas';
import {languageSchema, settingsSchema} from '../rules/settings';
import {KnownError} from '../services/knownError';
import type {Draft} from '../types/note';
import type {Settings} from '../types/settings';

/** redux-persist stores an object whose fields are each JSON again. */
function fieldsOf(value: string | null): Record<string, unknown> {
  const fields = parseJson(value);
  return Object.fromEntries(
    Object.entries(isRecord(fields) ? fields : {}).map(([name, json]) => [
      name,
      parseJson(String(json)),
    ]),
  );
}

/** Throws rather than give a default lock, which would open the diary and then be saved. */
export function storedSettings(value: string): Settings {
  const check = v.safeParse(settingsSchema, fieldsOf(value));
  if (!check.success) {
    throw new KnownError('damagedSettings');
  }
  return check.output;
}

/** Holds even where the lock beside it is damaged. */
export const storedLanguage = (value: string | null): Settings['language'] =>
  v.parse(languageSchema, fieldsOf(value).language);

/** Undefined for a damaged draft. */
export function storedDraft(value: string): Draft | undefined {
  const check = v.safeParse(draftSchema, fieldsOf(value));
  return check.success ? check.output : undefined;
}
