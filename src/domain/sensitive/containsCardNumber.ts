const DIGIT_RUN = /\d+(?:[ -]\d+)*/g;
const GROUP_SEPARATOR = /[ -]/g;

/** The printed layouts: ungrouped or with dashes, 4-4-4-4, 4-6-5 and 4-6-4. */
const CARD_LAYOUT = /^(?:[\d-]{13,23}|\d{4} \d{4} \d{4} \d{4}|\d{4} \d{6} \d{4,5})$/;
const CARD_GROUP_COUNTS = [1, 3, 4];

function isCardNumber(candidate: string): boolean {
  const digits = candidate.replace(GROUP_SEPARATOR, '');
  if (digits.length < 13 || digits.length > 19) return false;
  let luhnSum = 0;
  for (let index = 0; index < digits.length; index++) {
    const product = Number(digits[digits.length - 1 - index]) * (1 + (index % 2));
    luhnSum += product > 9 ? product - 9 : product;
  }
  return luhnSum % 10 === 0;
}

/** Finds a card beside its expiry date or security code. A neighbouring four-digit group continues a number. */
function containsCardLayout(groups: string[]): boolean {
  return groups.some((_, startIndex) =>
    CARD_GROUP_COUNTS.some((groupCount) => {
      const endIndex = startIndex + groupCount;
      if (groupCount > 1 && (groups[startIndex - 1]?.length === 4 || groups[endIndex]?.length === 4))
        return false;
      const candidate = groups.slice(startIndex, endIndex).join(' ');
      return CARD_LAYOUT.test(candidate) && isCardNumber(candidate);
    }),
  );
}

/** Tests for 13 to 19 digits that form whole tokens, pass the Luhn check and are not part of a longer number. */
export function containsCardNumber(value: string): boolean {
  const text = value.replace(/[ \u00a0\u2009\u202f]+/g, ' ').replace(/[\u2010-\u2013]/g, '-');
  for (const { 0: run, index } of text.matchAll(DIGIT_RUN)) {
    if (run.length < 13) continue;
    // Adjacent letters and the integer part of a decimal belong to the first or last token.
    const prefix = /(?:[a-z]+|\d\.)$/i.exec(text.slice(Math.max(0, index - 4), index))?.[0] ?? '';
    const suffix = /[a-z]/i.exec(text.charAt(index + run.length))?.[0] ?? '';
    if (!prefix && !suffix && isCardNumber(run)) return true;
    if (containsCardLayout((prefix + run + suffix).split(' '))) return true;
  }
  return false;
}
