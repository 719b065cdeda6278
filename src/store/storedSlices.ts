import * as v from 'valibot';
import {isRecord, parseJson} from '../rules/json';
import {DRAFT_PARTS, draftSchema} from '../rules/note/schemas';
import {languageSchema, settingsSchema} from '../rules/settings';
import {KnownError} from '../services/knownError';
import {textOf, throwIfUnreadable} from '../services/storage/readValues';
import type {StoredValue} from '../services/storage/readValues';
import type {Draft} from '../types/note';
import type {Settings} from '../types/settings';

/** redux-persist stores an object whose fields are each JSON again. */
function fieldsOf(value: StoredValue): Record<string, unknown> {
  const fields = parseJson(textOf(value));
  return Object.fromEntries(
    Object.entries(isRecord(fields) ? fields : {}).map(([name, json]) => [
      name,
      parseJson(String(json)),
    ]),
  );
}

/**
 * The first copy whose lock is sound. Undefined where none was ever stored. It throws
 * rather than give a default lock, which would open the diary and then be saved.
 */
export function storedSettings(copies: StoredValue[]): Settings | undefined {
  if (copies.every(copy => copy === null)) {
    return undefined;
  }
  const sound = copies
    .map(fieldsOf)
    .filter(each => v.safeParse(settingsSchema, each).success);
  if (sound.length === 0) {
    copies.forEach(throwIfUnreadable);
    throw new KnownError('damagedSettings');
  }
  // Damage beside the lock would reset the count of wrong attempts, so a whole copy of that lock goes first.
  const whole = sound.find(
    fields =>
      fields.lockHash === sound[0].lockHash &&
      Object.entries(v.parse(settingsSchema, fields)).every(
        ([name, value]) =>
          JSON.stringify(value) === JSON.stringify(fields[name]),
      ),
  );
  return v.parse(settingsSchema, whole ?? sound[0]);
}

/** Holds even where the lock beside it is damaged. */
export const storedLanguage = (copies: StoredValue[]): Settings['language'] =>
  v.parse(
    languageSchema,
    copies.map(copy => fieldsOf(copy).language).find(Boolean),
  );

type DraftPart = keyof typeof DRAFT_PARTS;

/** What is left of a draft, and the parts that damage has taken. Undefined where that is all of them. */
export function storedDraft(
  value: StoredValue,
): {draft: Draft; lost: DraftPart[]} | undefined {
  const fields = fieldsOf(value);
  const parts = Object.keys(DRAFT_PARTS) as DraftPart[];
  const lost = parts.filter(part => !v.is(DRAFT_PARTS[part], fields[part]));
  return lost.length < parts.length
    ? {draft: v.parse(draftSchema, fields), lost}
    : undefined;
}
