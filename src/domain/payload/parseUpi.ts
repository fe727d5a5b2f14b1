import { removeBidiControls } from '@/domain/text/removeBidiControls';

import { getQueryValue, getQueryValues } from './syntax/queryParameters';
import type { UpiFields } from './types';

/** Parses `upi://pay?`. Returns null unless `uri` has exactly one payee and at most one amount. */
export function parseUpi(uri: string): UpiFields | null {
  const query = (/^upi:\/\/pay\/?\?([^]*)/i.exec(uri)?.[1] ?? '').replace(/\+/g, ' ');
  const getValue = (name: string) => removeBidiControls(getQueryValue(query, name)).trim();

  // A payment app could read another occurrence than the one that the user was shown.
  const isAmbiguous = ['pa', 'am'].some((name) => new Set(getQueryValues(query, name)).size > 1);
  const payeeAddress = getValue('pa');
  if (!payeeAddress || isAmbiguous) return null;
  return {
    uri,
    payeeAddress,
    payeeName: getValue('pn'),
    amount: getValue('am'),
    currency: getValue('cu'),
    note: getValue('tn'),
  };
}
