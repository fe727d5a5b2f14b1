import '@/i18n';

import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Contact } from 'expo-contacts';
import { startActivityAsync } from 'expo-intent-launcher';
import { canOpenURL, openURL, sendIntent } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { parsePayload } from '@/domain/payload/parsePayload';
import { runPayloadAction } from '@/services/actions/runPayloadAction';
import { copySecret } from '@/services/vault/copySecret';
import { useChoiceStore } from '@/store/choiceStore';
import { useMessageStore } from '@/store/messageStore';

import { ScanwrenNative } from '../../../../modules/scanwren-native';
import { createDeviceActionServices } from '../createDeviceActionServices';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('expo-contacts', () => ({ Contact: { presentCreateForm: jest.fn() } }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn(), sendIntent: jest.fn() }));
jest.mock('@/services/vault/copySecret', () => ({ copySecret: jest.fn() }));
jest.mock('../../../../modules/scanwren-native', () => ({ ScanwrenNative: { joinWifiNetwork: jest.fn() } }));
jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';
const onCopy = jest.fn();

const runAction = (value, format) =>
  runPayloadAction(createDeviceActionServices(), parsePayload(value, format), onCopy);
const setVersion = (versions) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions));
const getSnackbar = () => useMessageStore.getState().snackbar;

beforeEach(() => {
  jest.clearAllMocks();
  jest.advanceTimersByTime(1000);
  setVersion({ android: 34, ios: '18.1' });
  useMessageStore.setState({ toast: null, snackbar: null });
});

test.each(
  [
    ['HTTPS://Example.org/A?b=1', 'https://Example.org/A?b=1'],
    ['UPI://PAY?pa=shop@upi&pn=A+B%20C&sign=x%2By', 'upi://pay?pa=shop@upi&pn=A+B%20C&sign=x%2By'],
    [
      'MATMSG:TO:a+b@example.org?bcc=c;SUB:Q&A;BODY:1 + 1;;',
      'mailto:a+b@example.org%3Fbcc=c?subject=Q%26A&body=1%20%2B%201',
    ],
    ['tel:+49 30 1234,5%23', 'tel:+49301234,5%23'],
    ['SMSTO:+123:Yes & no', 'sms:+123?body=Yes%20%26%20no', 'sms:+123&body=Yes%20%26%20no'],
    ['geo:52.5,13.4', 'geo:52.5,13.4?q=52.5,13.4', 'https://maps.apple.com/?ll=52.5,13.4&q=52.5,13.4'],
    [
      'geo:1,2?q=Gate+(east)',
      'geo:1,2?q=1,2(Gate%20%28east%29)',
      'https://maps.apple.com/?ll=1,2&q=Gate%20%28east%29',
    ],
    ['geo:0,0?q=Town+hall', 'geo:0,0?q=Town%20hall', 'https://maps.apple.com/?q=Town%20hall'],
  ].map(([value, android, ios = android]) => [value, Platform.select({ android, ios })]),
)('%s opens %s', async (value, expectedUrl) => {
  await runAction(value);
  expect(openURL.mock.calls).toEqual([[expectedUrl]]);
});

test('a product opens one web search for a double tap', async () => {
  await Promise.all([runAction('96385074', 'ean_8'), runAction('96385074', 'ean_8')]);
  expect(openURL.mock.calls).toEqual([['https://duckduckgo.com/?q=96385074']]);
});

test('two different links in quick succession both open', async () => {
  await Promise.all([runAction('https://a.example'), runAction('https://b.example')]);
  expect(openURL.mock.calls).toEqual([['https://a.example'], ['https://b.example']]);
});

test('when no app takes an action, the user is told and offered Copy', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await runAction('upi://pay?pa=shop@upi');
  expect(getSnackbar()).toEqual({
    message: 'No app on this phone can do this.',
    action: { label: 'Copy', onPress: onCopy },
  });
});

test.each([
  [true, isAndroid],
  [false, true],
])('a rejected call with canOpenURL %s reports a missing app: %s', async (canOpen, expectsMessage) => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  canOpenURL.mockResolvedValue(canOpen);
  await runAction('tel:+49301234');
  expect(getSnackbar() !== null).toBe(expectsMessage);
});

test('UPI uses the system chooser on Android and a list of installed apps on iOS', async () => {
  canOpenURL.mockImplementation(async (url) => /^(gpay|bhim):/.test(url));
  const pendingAction = runAction('upi://pay?pa=shop@upi&am=1.50');
  await jest.advanceTimersByTimeAsync(0);
  const { pendingChoice } = useChoiceStore.getState();
  expect(pendingChoice?.choices.map(({ label }) => label)).toEqual(
    isAndroid ? undefined : ['Google Pay', 'BHIM'],
  );
  pendingChoice?.settle(0);
  await pendingAction;
  expect(openURL.mock.calls).toEqual([[`${isAndroid ? 'upi://' : 'gpay://upi/'}pay?pa=shop@upi&am=1.50`]]);
  canOpenURL.mockReset();
});

test('a contact opens the system form with every field', async () => {
  await runAction(
    'MECARD:N:Desk,Front;ORG:Hotel;TEL:1;TEL:2;TEL:3;TEL:4;EMAIL:a@example.org;URL:example.org;ADR:Main St 1;;',
  );
  expect([...startActivityAsync.mock.calls, ...Contact.presentCreateForm.mock.calls]).toEqual([
    Platform.select({
      android: [
        'android.intent.action.INSERT',
        {
          type: 'vnd.android.cursor.dir/contact',
          extra: {
            name: 'Front Desk',
            company: 'Hotel',
            postal: 'Main St 1',
            phone: '1',
            secondary_phone: '2',
            tertiary_phone: '3',
            email: 'a@example.org',
            notes: '4\nexample.org',
          },
        },
      ],
      ios: [
        {
          givenName: 'Front',
          familyName: 'Desk',
          company: 'Hotel',
          jobTitle: '',
          phones: ['1', '2', '3', '4'].map((number) => ({ number })),
          emails: [{ address: 'a@example.org' }],
          urlAddresses: [{ url: 'example.org' }],
          addresses: [{ street: 'Main St 1' }],
        },
      ],
    }),
  ]);
});

test.each([
  [
    'a zoned time',
    'DTSTART;TZID=Asia/Kolkata:20270305T180000\nDURATION:PT2H',
    false,
    [new Date('2027-03-05T12:30:00Z'), new Date('2027-03-05T14:30:00Z')],
  ],
  [
    'a floating time without an end',
    'DTSTART:20270305T180000',
    false,
    [new Date(2027, 2, 5, 18), new Date(2027, 2, 5, 19)],
  ],
  [
    'two whole days',
    'DTSTART;VALUE=DATE:20270305\nDTEND;VALUE=DATE:20270307',
    true,
    Platform.select({
      android: [new Date('2027-03-05T00:00:00Z'), new Date('2027-03-07T00:00:00Z')],
      ios: [new Date(2027, 2, 5), new Date(2027, 2, 6, 23, 59, 59)],
    }),
  ],
])('an event with %s opens the system form', async (_, timeProperties, allDay, [startDate, endDate]) => {
  await runAction(`BEGIN:VEVENT\nSUMMARY:Fair\nLOCATION:Hall\n${timeProperties}\nEND:VEVENT`);
  expect(createEventInCalendarAsync.mock.calls).toEqual([
    [{ title: 'Fair', location: 'Hall', notes: '', allDay, startDate, endDate }],
  ]);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('only iOS 16 needs calendar permission, and a refusal is explained', async () => {
  setVersion({ android: 24, ios: '16.4' });
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  await runAction('BEGIN:VEVENT\nDTSTART:20270305T180000Z\nEND:VEVENT');
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(Number(isAndroid));
  expect(getSnackbar()?.message).toBe(isAndroid ? undefined : 'Allow calendar access to add this event.');
});

test.each([
  ['accepted', 'Network added'],
  ['cancelled', undefined],
])('Wi-Fi joins through the system: %s', async (outcome, toastMessage) => {
  ScanwrenNative.joinWifiNetwork.mockResolvedValue(outcome);
  await runAction('WIFI:T:SAE;S:Cafe;P:password1;H:true;;');
  expect(ScanwrenNative.joinWifiNetwork.mock.calls).toEqual([
    [{ ssid: 'Cafe', password: 'password1', security: 'SAE', hidden: true }],
  ]);
  expect([useMessageStore.getState().toast?.message, getSnackbar()]).toEqual([toastMessage, null]);
});

test.each([
  ['WPA', 29, !isAndroid],
  ['WEP', 34, !isAndroid],
  ['WPA2-EAP', 34, false],
  ['WPA', 34, true],
])(
  '%s on API %d that the system cannot join copies the password and leads to settings',
  async (security, apiLevel, isRequested) => {
    setVersion({ android: apiLevel, ios: '18.1' });
    ScanwrenNative.joinWifiNetwork.mockRejectedValue(new Error('invalid passphrase'));
    await runAction(`WIFI:T:${security};S:Cafe;P:short;;`);
    expect(ScanwrenNative.joinWifiNetwork).toHaveBeenCalledTimes(Number(isRequested));
    expect(copySecret).toHaveBeenCalledWith(expect.anything(), 'short');
    getSnackbar().action?.onPress();
    expect(sendIntent.mock.calls).toEqual(isAndroid ? [['android.settings.WIFI_SETTINGS']] : []);
  },
);

test('text is shared through the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createDeviceActionServices().shareText('Seat 14C');
  expect(share.mock.calls).toEqual([[{ message: 'Seat 14C' }]]);
});
