export interface Locale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** The decimal mark on the phone's number pad. */
  decimalMark: '.' | ',';
  currencyCode: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}
