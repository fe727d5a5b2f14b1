import { createCodeConfirmer } from '../createCodeConfirmer';

const LINK = { format: 'qr_code', value: 'https://example.org' };
const PRODUCT = { format: 'ean_13', value: '4006381333931' };
const MISREAD_PRODUCT = { format: 'ean_13', value: '4006381339937' };
const FRAGMENT = { format: 'itf', value: '9004' };

test.each([
  ['a 2D code at once', [[LINK, PRODUCT]], [[LINK]]],
  ['a 1D code at its second read', [[PRODUCT], [], [PRODUCT]], [[], [], [PRODUCT]]],
  [
    'a contradicted 1D code at its third read',
    [[MISREAD_PRODUCT], [MISREAD_PRODUCT, PRODUCT], [PRODUCT], [PRODUCT]],
    [[], [], [], [PRODUCT]],
  ],
  ['no short value without a check digit', [[FRAGMENT], [FRAGMENT], [FRAGMENT]], [[], [], []]],
])('confirms %s', (_title, retries, expectedCodes) => {
  const confirmCodes = createCodeConfirmer();
  expect(retries.map((codes) => confirmCodes(codes))).toEqual(expectedCodes);
});
