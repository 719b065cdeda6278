import * as v from 'valibot';
import {LANGUAGES} from '../types/settings';
import type {Settings} from '../types/settings';
import {timestampSchema} from './note/schemas';
import type {FieldsOf} from './note/schemas';

export const languageSchema = v.fallback(
  v.picklist(['system', ...LANGUAGES]),
  'system',
);

/**
 * A setting that is missing or damaged takes its default, so a new one needs a
 * fallback. Only the lock has none: a guess there could open the diary.
 */
export const settingsSchema = v.pipe(
  v.object({
    lockType: v.picklist(['off', 'passcode', 'pattern']),
    lockHash: v.fallback(v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/)), ''),
    lockSalt: v.fallback(v.string(), ''),
    biometricEnabled: v.fallback(v.boolean(), false),
    failedAttempts: v.fallback(
      v.pipe(v.number(), v.integer(), v.minValue(0)),
      0,
    ),
    lockoutUntil: v.fallback(v.nullable(timestampSchema), null),
    language: languageSchema,
    lastRediscoveredIds: v.fallback(v.array(v.string()), () => []),
  } satisfies FieldsOf<Settings>),
  v.check(
    ({lockType, lockHash, lockSalt}) =>
      lockType === 'off' || (lockHash !== '' && lockSalt !== ''),
  ),
);

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {lockType: 'off'});
