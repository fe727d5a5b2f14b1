import { normalizeSearchText } from '@/domain/normalizeSearchText';
import { maskWifiPassword } from '@/domain/payload/maskWifiPassword';
import type { ParsedPayload } from '@/domain/payload/types';

import catalog from './catalog.json';

const EAN_13_LENGTH = 13;
/** Anything but digits and Latin, Devanagari or Han letters. */
const WORD_SEPARATORS = /[^a-z0-9\u0900-\u0963\u4e00-\u9fff]+/g;
const HAN_CHARACTERS = /[\u4e00-\u9fff]/g;

interface ProductSearch {
  kind: 'product' | 'book' | 'magazine' | 'keyword';
  query: string;
  searchUrl: string;
}

export interface Recommendation extends Omit<ProductSearch, 'searchUrl'> {
  retailerName: string;
  url: string;
}

function getCodeSearch(code: string): ProductSearch {
  // A UPC-A or EAN-8 code can start with the same digits without having that GS1 prefix.
  const gs1Prefix = code.length === EAN_13_LENGTH ? code.slice(0, 3) : null;
  const productType = catalog.productTypes.find(({ gs1Prefixes }) =>
    gs1Prefixes.some((prefix) => prefix === gs1Prefix),
  );
  const kind =
    productType?.name === 'book' || productType?.name === 'magazine' ? productType.name : 'product';
  return { kind, query: code, searchUrl: (productType ?? catalog).searchUrl };
}

/** Separates words by one space. Chinese has no spaces, so each Han character counts as a word. */
function normalizeWords(text: string): string {
  return normalizeSearchText(text).replace(HAN_CHARACTERS, ' $& ').replace(WORD_SEPARATORS, ' ').trim();
}

function findKeywordSearch(text: string): ProductSearch | null {
  // A malformed Wi-Fi code is parsed as text, and its password can be a keyword.
  const words = ` ${normalizeWords(maskWifiPassword(text))} `;
  for (const { keywords, searchUrl } of catalog.productTypes) {
    const query = keywords.find((keyword) => {
      const phrase = normalizeWords(keyword);
      return words.includes(` ${phrase} `) || words.includes(` ${phrase}s `);
    });
    if (query) return { kind: 'keyword', query, searchUrl };
  }
  return null;
}

function findProductSearch({ type, fields }: ParsedPayload): ProductSearch | null {
  if (type === 'product') return /^\d+$/.test(fields.code) ? getCodeSearch(fields.code) : null;
  return type === 'text' ? findKeywordSearch(fields.text) : null;
}

/** The query of the result is a product code or a keyword of the catalog, never scanned text. */
export function getRecommendation(payload: ParsedPayload, affiliateTag: string): Recommendation | null {
  const search = findProductSearch(payload);
  if (!search) return null;
  const { kind, query, searchUrl } = search;
  const tagParameter = affiliateTag && `&${catalog.affiliateParameter}=${encodeURIComponent(affiliateTag)}`;
  const url = searchUrl.replace('{query}', encodeURIComponent(query)) + tagParameter;
  return { kind, query, retailerName: catalog.retailerName, url };
}
