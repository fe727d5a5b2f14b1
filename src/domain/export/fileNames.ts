import { removeBidiControls } from '../text/removeBidiControls';

const DEFAULT_BASE_NAME = 'Scanwren';
/** File systems allow 255 bytes. The remainder holds the extension and the suffixes that receivers add. */
const MAX_BASE_NAME_BYTES = 180;
const MAX_TITLE_BYTES = 160;

/** Characters that FAT or Windows reserves, and those that break the file: URI parsers of receivers. */
const RESERVED_CHARACTERS = /[/\\:|*?"<>#%^`]+/g;
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;
/** With the `u` flag, this range matches only unpaired surrogates. */
const LONE_SURROGATES = /[\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function truncateToByteLength(text: string, maxByteLength: number): string {
  const encoder = new TextEncoder();
  let byteLength = 0;
  let prefix = '';
  for (const character of text) {
    byteLength += encoder.encode(character).length;
    if (byteLength > maxByteLength) break;
    prefix += character;
  }
  return prefix;
}

function sanitizeBaseName(text: string, maxByteLength: number): string {
  const cleanText = removeBidiControls(text)
    .replace(LONE_SURROGATES, '')
    .normalize('NFC')
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(RESERVED_CHARACTERS, (characters) => (/[/\\:|]/.test(characters) ? '-' : ' '))
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[ .-]+/, '');
  const baseName = truncateToByteLength(cleanText, maxByteLength).replace(/[ .-]+$/, '');
  return baseName.replace(WINDOWS_DEVICE_NAME, '$1_') || DEFAULT_BASE_NAME;
}

/** Returns one path segment that is valid on every common file system. Keeps the extension and all scripts. */
export function sanitizeFileName(fileName: string): string {
  const extension = /\.[a-z0-9-]{1,16}$/i.exec(fileName)?.[0] ?? '';
  return (
    sanitizeBaseName(fileName.slice(0, fileName.length - extension.length), MAX_BASE_NAME_BYTES) + extension
  );
}

/** Example: "Lease 03". The padding makes alphabetical order equal page order. */
export function createPageBaseName(title: string, pageNumber: number, pageCount: number): string {
  const digitCount = Math.max(2, String(pageCount).length);
  return `${sanitizeBaseName(title, MAX_TITLE_BYTES)} ${String(pageNumber).padStart(digitCount, '0')}`;
}

/**
 * Percent-encodes the punctuation in the last segment of `uri`. Android's `MimeTypeMap` finds no extension
 * in a name that holds a literal comma, apostrophe or ampersand, and the file then has no media type.
 */
export function escapeUriFileName(uri: string): string {
  const nameIndex = uri.lastIndexOf('/') + 1;
  const escapedName = encodeURIComponent(decodeURIComponent(uri.slice(nameIndex))).replace(
    /[!'~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
  return uri.slice(0, nameIndex) + escapedName;
}
