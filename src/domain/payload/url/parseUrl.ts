import { getRecordValue, parseKeyValueRecord } from '../syntax/keyValueRecord';
import type { UrlFields, UrlWarning } from '../types';
import { parseHost } from './parseHost';

/** Generators leave spaces unescaped in queries and file names; any other whitespace ends the link. */
function isFollowedByProse(value: string): boolean {
  const words = value.split(/\s/);
  if (words.length === 1) return false;
  if (/[^\S ]| https?:/i.test(value)) return true;
  return !/\?./.test(words[0]) && !/[/=]|\.[a-z\d]{2,5}$/i.test(value.slice(words[0].length));
}

/** Parses an http or https URL. Returns null when `value` is anything else or has no valid host. */
export function parseUrl(value: string): UrlFields | null {
  const urlMatch = /^(https?):\/\/[/\\]*([^/\\?#]*)/i.exec(value);
  if (!urlMatch || isFollowedByProse(value)) return null;
  const scheme = urlMatch[1].toLowerCase();
  const authority = urlMatch[2];

  const userInfoLength = authority.lastIndexOf('@') + 1;
  const encodedHost = /^(\[[^\]]*\]|[^:]*)(?::\d*)?$/.exec(authority.slice(userInfoLength))?.[1] ?? '';
  const parsedHost = parseHost(encodedHost);
  if (!parsedHost || authority.includes(' ')) return null;

  const warnings: UrlWarning[] = [];
  if (userInfoLength > 0) warnings.push('userInfo');
  if (/[%\x80-\uffff]|(?:^|\.)xn--/i.test(encodedHost)) warnings.push('lookAlikeHost');
  if (parsedHost.isIpAddress) warnings.push('ipAddress');
  if (scheme === 'http') warnings.push('notEncrypted');
  return { url: scheme + value.slice(scheme.length), host: parsedHost.host, warnings };
}

/** Parses the body of `URLTO:title:url`, where the title is optional. */
export function parseUrlTo(body: string): UrlFields | null {
  return parseUrl(/(?:^|:) ?(https?:\/\/[^]*)/i.exec(body)?.[1] ?? '');
}

/** Parses the body of `MEBKM:`. */
export function parseBookmark(body: string): UrlFields | null {
  return parseUrl(getRecordValue(parseKeyValueRecord(body), 'URL').trim());
}
