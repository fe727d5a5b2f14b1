import de from './strings/de.json';
import en from './strings/en.json';
import es from './strings/es.json';
import fr from './strings/fr.json';
import hi from './strings/hi.json';
import zhHans from './strings/zh-Hans.json';
import type { EntryAction } from '../src/domain/entryPoints/entryActions';

/** Text that the system shows while no JavaScript runs, by locale. */
export const NATIVE_STRINGS = { en, de, es, fr, hi, 'zh-Hans': zhHans } satisfies Record<string, typeof en>;

/** The name of the action's label, and on Android also of its icon and widget button. */
export function getResourceName(action: EntryAction): keyof typeof en.labels {
  return `entry_${action.id}`;
}
