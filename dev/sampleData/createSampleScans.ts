import { parsePayload } from '@/domain/payload/parsePayload';
import { CATEGORY_BY_SCAN_TYPE, type CodeFormat, type ScanRecord } from '@/domain/scan';

type SampleCode = [value: string, format?: CodeFormat];

const SAMPLE_CODES: SampleCode[] = [
  ['https://example.org/menu?table=12'],
  ['WIFI:T:WPA;S:Cafe Guest;P:flat-white-42;;'],
  ['4006381333931', 'ean_13'],
  [
    'BEGIN:VEVENT\nSUMMARY:Spring concert\nDTSTART:20270417T193000\nDTEND:20270417T220000\nLOCATION:Town hall\nEND:VEVENT',
  ],
  ['BEGIN:VCARD\nVERSION:3.0\nFN:Front desk\nTEL:+442079460123\nEMAIL:desk@hotel.example\nEND:VCARD'],
  ['upi://pay?pa=chaistall@examplebank&pn=Chai%20Stall&am=40&cu=INR'],
  ['9780306406157', 'ean_13'],
  ['MECARD:N:Bäckerei Müller;TEL:+493023125000;;'],
  ['PAL-20417-B', 'code_128'],
  ['geo:48.8584,2.2945?q=Eiffel%20Tower'],
  ['https://tickets.example/booking/7QK2M', 'aztec'],
  ['Replacement water filter, 3 pack'],
  ['स्टेशन का मुख्य द्वार'],
  ['欢迎光临，请扫码点餐'],
  ['mailto:support@example.org?subject=Warranty'],
  ['036000291452', 'upc_a'],
  ['tel:+12025550143'],
  ['SMSTO:+12025550178:PARK 4471'],
  ['https://museum.example/audio-guide/14'],
  ['LOT 2291-A EXP 2028-03', 'data_matrix'],
];

export const SAMPLE_SCAN_COUNT = SAMPLE_CODES.length;

const MINUTE_MS = 60_000;
const MAX_INTERVAL_MS = 437 * MINUTE_MS;
const MAX_AGE_MS = 3 * 365 * 24 * 60 * MINUTE_MS;

/** Repeats the samples with a distinct value for each `index`, except those whose check digit is fixed. */
function getSampleCode(index: number): SampleCode {
  const [value, format] = SAMPLE_CODES[index % SAMPLE_SCAN_COUNT];
  const isFixed = index < SAMPLE_SCAN_COUNT || /^\d+$/.test(value);
  return [isFixed ? value : value.replace(/(?=;;|\nEND|$)/, String(index)), format];
}

export function createSampleScan({
  format = 'qr_code',
  ...fields
}: Pick<ScanRecord, 'id' | 'value'> & Partial<ScanRecord>): ScanRecord {
  const { type } = parsePayload(fields.value, format);
  const createdAt = new Date().toISOString();
  return {
    format,
    type,
    category: CATEGORY_BY_SCAN_TYPE[type],
    starred: false,
    source: 'camera',
    createdAt,
    ...fields,
  };
}

/** Returns `recordCount` scans of every type, oldest first. The newest is from now. */
export function createSampleScans(recordCount: number, createId: () => string): ScanRecord[] {
  const now = Date.now();
  const intervalMs = Math.min(MAX_INTERVAL_MS, MAX_AGE_MS / recordCount);
  return Array.from({ length: recordCount }, (_, index) => {
    const [value, format] = getSampleCode(index);
    const createdAt = new Date(now - index * intervalMs).toISOString();
    return createSampleScan({
      id: createId(),
      value,
      format,
      starred: index % 17 === 0 || index === 3,
      createdAt,
    });
  }).reverse();
}
