import type {InferOutput} from 'valibot';
import type {settingsSchema} from '../rules/settings';

export type Settings = InferOutput<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'system'>;
export type LockType = Settings['lockType'];
export type CodeKind = Exclude<LockType, 'off'>;
