import { domainToASCII } from 'node:url';

import fc from 'fast-check';

import { findLinkInText } from '../findLinkInText';
import { parsePayload } from '../parsePayload';

describe('links', () => {
  test.each([
    ['\ufeff HTTPS://Example.COM/Path \r\n', 'https://Example.COM/Path'],
    ['https://example.com/Price List.pdf', 'https://example.com/Price List.pdf'],
    ['https://example.com/send?text=hello there', 'https://example.com/send?text=hello there'],
    ['urlto::http://example.com', 'http://example.com'],
    ['URLTO:https://example.com/a', 'https://example.com/a'],
    ['URLTO:Line 5: times:https://example.com/a', 'https://example.com/a'],
    ['mebkm:url:https://example.com/a\\;b;title:Shop', 'https://example.com/a;b'],
  ])('reads the URL of %j', (value, url) => {
    expect(parsePayload(value)).toMatchObject({ type: 'url', fields: { url, host: 'example.com' } });
  });

  test.each([
    ['https://example.com:8443/a@b', 'example.com', []],
    ['https://example.com#@bank.example', 'example.com', []],
    ['https://example.com\\@bank.example', 'example.com', []],
    ['https:///\\example.com', 'example.com', []],
    ['https://1.2.3.4.example.com', '1.2.3.4.example.com', []],
    ['http://example.com', 'example.com', ['notEncrypted']],
    ['https://bank.example@a@example.com', 'example.com', ['userInfo']],
    ['https://bank.example%2F@example.com', 'example.com', ['userInfo']],
    ['https://\u0435xample.com', '\u0435xample.com', ['lookAlikeHost']],
    ['https://a.XN--bcher-kva.example', 'a.xn--bcher-kva.example', ['lookAlikeHost']],
    ['https://%65xample%2Ecom', 'example.com', ['lookAlikeHost']],
    ['https://ｅｘａｍ\u00adple。com', 'example.com', ['lookAlikeHost']],
    ['https://\u202emoc.knab.example', 'moc.knab.example', ['lookAlikeHost']],
    ['https://192.0.2.1.', '192.0.2.1', ['ipAddress']],
    ['https://3221225985', '192.0.2.1', ['ipAddress']],
    ['https://0xC0000201', '192.0.2.1', ['ipAddress']],
    ['https://0300.0.513', '192.0.2.1', ['ipAddress']],
    ['https://１９２．０．２．１', '192.0.2.1', ['lookAlikeHost', 'ipAddress']],
    ['http://u@[2001:DB8::1]:80/', '[2001:db8::1]', ['userInfo', 'ipAddress', 'notEncrypted']],
  ])('resolves the host and warnings of %j', (value, host, warnings) => {
    expect(parsePayload(value).fields).toEqual({ url: value, host, warnings });
  });

  test.each([
    'https://',
    'https://user@/path',
    'https://example.com:port',
    'https://192.0.2.256',
    'https://example.com is our site',
    'https://example.com/menu is our menu',
    'https://example.com/a\nhttps://example.com/b',
    'https://bank.example\t.example.com',
    'URLTO:Title:javascript:alert(1)',
    'MEBKM:URL:file\\:///notes.txt;;',
    'data:text/html,https://example.com',
  ])('keeps %j as text', (value) => {
    expect(parsePayload(value)).toEqual({ type: 'text', fields: { text: value } });
  });

  test('reports the same host as a WHATWG URL parser', () => {
    const fragment = fc.constantFrom(
      ...'a B com 1 0 0x 255 . . @ : / \\ ? # %41 %2e %40 ü Ａ 。 \u00ad -'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(fragment, { minLength: 1 }), (fragments) => {
        const value = `https://${fragments.join('')}`;
        fc.pre(URL.canParse(value) && /[^.]/.test(new URL(value).hostname));
        expect(domainToASCII(parsePayload(value).fields.host)).toBe(new URL(value).hostname);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('findLinkInText', () => {
  test.each([
    ['www.example.museum/offers', 'https://www.example.museum/offers'],
    ['EXAMPLE.COM', 'https://EXAMPLE.COM'],
    ['example.com:8080/a', 'https://example.com:8080/a'],
    ['example.pl/menu', 'https://example.pl/menu'],
    ['Visit (shop.example.de).', 'https://shop.example.de'],
    ['example.com or http://example.org/a, today', 'http://example.org/a'],
    ['(see https://example.org/wiki/Wren_(bird)).', 'https://example.org/wiki/Wren_(bird)'],
    ['See https://пример.испытание now', 'https://пример.испытание'],
    ['URL:https://example.org', 'https://example.org'],
    ['请访问https://example.org/菜单。谢谢', 'https://example.org/菜单'],
    ['File: see https://example.org', 'https://example.org'],
  ])('finds the link in %j', (text, url) => {
    expect(findLinkInText(text)?.url).toBe(url);
  });

  test.each([
    '3.14',
    'Version 1.2.3.4',
    'a.txt README.md setup.py photos.zip',
    'first.in@example.com',
    'Closed.It opens at nine, e.g. today',
    'javascript: open("https://example.org")',
    'intent://example.org/#Intent;S.browser_fallback_url=https://example.org;end',
    'file:///example.com',
    'Open app://run?next=https://example.org',
    'WIFI:S:;P:my secret.com;;',
  ])('finds no link in %j', (text) => {
    expect(findLinkInText(text)).toBeNull();
  });
});
