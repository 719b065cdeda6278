import type {ParseKeys} from 'i18next';
import type {Failure} from './failure';

/** What a toast says. */
export interface Notice {
  text: ParseKeys;
  count?: number;
  failure?: Failure;
}
