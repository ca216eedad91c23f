// `normalize` crosses into Java on Android, so plain lines skip it.
const BEYOND_ASCII = /[^ -~]/;

/** Letters that no normal form takes apart, and the quotes that keyboards curl. */
const PLAIN: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const NOT_PLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

/** Text without case or accents. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFD')
    .replace(NOT_PLAIN, (letter) => PLAIN[letter] ?? '')
    .normalize();
}
