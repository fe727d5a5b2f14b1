import { decodePercentEscapes } from '@/domain/text/decodePercentEscapes';
import { removeBidiControls } from '@/domain/text/removeBidiControls';

interface ParsedHost {
  host: string;
  isIpAddress: boolean;
}

/** The invisible characters that browsers drop from a host (UTS 46). */
const IGNORED_CHARACTERS = /[\u00ad\u200b\u2060-\u2064\ufeff]|\u034f|[\u180b-\u180f]|[\ufe00-\ufe0f]/g;
const FORBIDDEN_CHARACTER = /[\x00-\x20\x7f-\x9f#%/:<>?@[\\\]^|]/;

function parseIpv4Number(label: string): number {
  if (/^0x[\da-f]*$/.test(label)) return parseInt(label.slice(2) || '0', 16);
  if (/^0[0-7]*$/.test(label)) return parseInt(label, 8);
  return /^[1-9]\d*$/.test(label) ? Number(label) : NaN;
}

/** Converts one to four decimal, octal or hexadecimal `labels` to dotted decimal. */
function parseIpv4Address(labels: string[]): string | null {
  if (labels.length > 4) return null;
  const bytes = labels.slice(0, -1).map(parseIpv4Number);
  const remainder = parseIpv4Number(labels[labels.length - 1]);
  const remainderByteCount = 4 - bytes.length;
  if (!(bytes.every((byte) => byte < 256) && remainder < 256 ** remainderByteCount)) return null;
  for (let index = remainderByteCount - 1; index >= 0; index--)
    bytes.push((remainder >>> (8 * index)) & 0xff);
  return bytes.join('.');
}

/**
 * Resolves a host as the WHATWG URL Standard does, except that Unicode labels stay in Unicode.
 * Returns null for an invalid host. The `URL` class on phones does not map Unicode hosts.
 */
export function parseHost(encodedHost: string): ParsedHost | null {
  if (/^\[[\da-f]*:[\da-f:.]+\]$/i.test(encodedHost))
    return { host: encodedHost.toLowerCase(), isIpAddress: true };

  const host = removeBidiControls(decodePercentEscapes(encodedHost))
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\u3002/g, '.');
  if (!/[^.]/.test(host) || FORBIDDEN_CHARACTER.test(host)) return null;

  const labels = host.replace(/\.$/, '').split('.');
  if (!/^(?:\d+|0x[\da-f]*)$/.test(labels[labels.length - 1])) return { host, isIpAddress: false };
  const address = parseIpv4Address(labels);
  return address ? { host: address, isIpAddress: true } : null;
}
