/** Accents, and Hebrew and Arabic vowel signs. Marks that make another letter, as in Thai, stay. */
const OPTIONAL_MARK =
  /[\u0300-\u036f\u1ab0-\u1ace\u1dc0-\u1dff\u0591-\u05bd\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|\u0640|\p{Default_Ignorable_Code_Point}/gu;

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_ABOVE_HIRAGANA = 0x60;

/** Letters that Unicode does not take apart, each with what people type in its place. */
const PLAIN_SPELLINGS = new Map(
  Object.entries({
    ae: 'æ',
    b: 'ɓƀ',
    d: 'đðɖɗ',
    e: 'əǝɛ',
    f: 'ƒ',
    g: 'ǥɣ',
    h: 'ħ',
    i: 'ɨɩ',
    k: 'ƙĸ',
    l: 'ł',
    n: 'ŋɲ',
    o: 'øɔ',
    oe: 'œ',
    ss: 'ß',
    t: 'ŧ',
    th: 'þ',
    u: 'ʉ',
    v: 'ʋ',
    y: 'ƴ',
    z: 'ƶʒ',
    σ: 'ς',
    '\u064a': '\u0649\u06cc',
    '\u0643': '\u06a9',
    '\u0647': '\u0629',
    "'": '‘’ʼ',
    '"': '“”„',
    '-': '‐–—',
  }).flatMap(([plain, letters]) => Array.from(letters, (letter) => [letter, plain] as const)),
);

/** The form in which a search and what it searches are compared: no case and no accents. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(OPTIONAL_MARK, '')
    // By way of upper case, the dotless ı meets i.
    .toUpperCase()
    .toLowerCase()
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_SPELLINGS.get(letter) ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_ABOVE_HIRAGANA))
    .normalize('NFC');

/** The folded words of a search. A text matches when it holds them all, in any order. */
export const searchWords = (search: string): string[] => [
  ...new Set(foldForSearch(search).match(/\S+/g)),
];
