const BIDI_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes the characters that reorder displayed text and can disguise a host or a payee. */
export function removeBidiControls(text: string): string {
  return text.replace(BIDI_CONTROLS, '');
}
