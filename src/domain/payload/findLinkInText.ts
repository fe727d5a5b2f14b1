import { maskWifiPassword } from './maskWifiPassword';
import type { UrlFields } from './types';
import { parseUrl } from './url/parseUrl';

/** A link inside one of these URIs is an argument of the URI and is not offered. */
const OPAQUE_URI =
  /^(?:javascript|vbscript|intent|file|data|blob|content|view-source|otpauth(?:-migration)?):\S/i;
const SCRIPT_URI = /^(?:java|vb)script:/i;

/** Whitespace, control characters, quotation marks and CJK punctuation end a link. */
const WORD_SEPARATOR = /[\s\x00-\x1f<>"“”„«»，。、；：！？（）「」【】।]+/;
const BARE_HOST = /^(?:[a-z\d][a-z\d-]*\.)+([a-z]{2,})(?::\d{1,5})?([/?#]|$)/i;

/** Common top-level domains that are not also common file extensions (.md, .pl, .py, .rs, .sh, .zip). */
const UNAMBIGUOUS_TOP_LEVEL_DOMAIN = new RegExp(
  '^(?:com|org|net|edu|gov|int|info|biz|app|dev|io|co|me|tv|ly|gg|fm|eu|xyz|shop|store|online|site|tech|blog|' +
    'cloud|news|ae|ar|at|au|bd|be|bg|br|ca|ch|cl|cn|cz|de|dk|ee|eg|es|fi|fr|gr|hk|hr|hu|id|ie|il|in|ir|is|it|' +
    'jp|ke|kr|lk|lt|lu|lv|ma|mx|my|ng|nl|no|np|nz|pe|ph|pk|pt|ro|ru|sa|se|sg|si|sk|th|tr|tw|ua|uk|us|vn|za)$',
  'i',
);

/** Removes sentence punctuation, and closing brackets that `link` did not open. */
function trimTrailingPunctuation(link: string): string {
  let unmatchedBracketCount = link.split(/[)\]}]/).length - link.split(/[([{]/).length;
  let endIndex = link.length;
  while (endIndex > 0) {
    const character = link[endIndex - 1];
    const isUnmatchedBracket = ')]}'.includes(character) && unmatchedBracketCount-- > 0;
    if (!isUnmatchedBracket && !".,;:!?'’*…".includes(character)) break;
    endIndex--;
  }
  return link.slice(0, endIndex);
}

function parseBareHost(word: string): UrlFields | null {
  const link = trimTrailingPunctuation(word.replace(/^(?:[([{'‘*]+|(?:url|web|website|link):)/i, ''));
  const match = BARE_HOST.exec(link);
  if (!match) return null;
  const [, topLevelDomain, delimiter] = match;
  // "Closed.It opens at nine" lacks a space; a host has no capitalised top-level domain.
  const isKnownDomain =
    UNAMBIGUOUS_TOP_LEVEL_DOMAIN.test(topLevelDomain) && !/^[A-Z][a-z]$/.test(topLevelDomain);
  const isCountryDomainWithPath = topLevelDomain.length === 2 && delimiter === '/';
  return isKnownDomain || isCountryDomainWithPath || /^www\..+\./i.test(link)
    ? parseUrl(`https://${link}`)
    : null;
}

function parseEmbeddedUrl(word: string): UrlFields | null {
  const startIndex = word.search(/\bhttps?:\/\//i);
  if (startIndex < 0 || word.slice(0, startIndex).includes('://')) return null;
  return parseUrl(trimTrailingPunctuation(word.slice(startIndex)));
}

/** Returns the first http(s) link in `text`, otherwise its first bare host as an https link, or null. */
export function findLinkInText(text: string): UrlFields | null {
  const visibleText = maskWifiPassword(text).trim();
  if (OPAQUE_URI.test(visibleText) || SCRIPT_URI.test(visibleText)) return null;
  const words = visibleText
    .split(WORD_SEPARATOR)
    .filter((word) => /[./]./.test(word) && !OPAQUE_URI.test(word));
  for (const parseWord of [parseEmbeddedUrl, parseBareHost]) {
    for (const word of words) {
      const link = parseWord(word);
      if (link) return link;
    }
  }
  return null;
}
