import { splitOnce, splitUnescaped } from '@/domain/text/splitText';

/** The `KEY:value;` fields of WIFI, MECARD, MATMSG and MEBKM, in input order. Keys are upper case. */
export type KeyValueRecord = { key: string; escapedValue: string }[];

export function parseKeyValueRecord(body: string): KeyValueRecord {
  const record: KeyValueRecord = [];
  let isFieldOpen = false;
  for (const fragment of splitUnescaped(body, ';')) {
    if (/^\s*[\w-]+\s*:/.test(fragment)) {
      const [key, escapedValue] = splitOnce(fragment, ':');
      record.push({ key: key.trim().toUpperCase(), escapedValue });
      isFieldOpen = true;
    } else if (!fragment.trim()) {
      isFieldOpen = false;
    } else if (isFieldOpen) {
      // A fragment without a key follows a semicolon that the generator did not escape.
      record[record.length - 1].escapedValue += `;${fragment}`;
    }
  }
  return record;
}

export function unescapeRecordValue(escapedValue: string): string {
  return escapedValue.replace(/\\([^])/g, '$1');
}

/** Returns the non-empty values of `keys`, still escaped. */
export function getEscapedValues(record: KeyValueRecord, ...keys: string[]): string[] {
  return record
    .filter((field) => field.escapedValue && keys.includes(field.key))
    .map((field) => field.escapedValue);
}

/** Returns the first non-empty value of `keys`, or an empty string. */
export function getRecordValue(record: KeyValueRecord, ...keys: string[]): string {
  return unescapeRecordValue(getEscapedValues(record, ...keys)[0] ?? '');
}
