const NON_ASCII = /[^ -~]/;

/** Lower-cases `text`, converts full-width forms and removes Latin diacritics, for comparison. */
export function foldText(text: string): string {
  const lowerCaseText = text.trim().toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}
