/** How this phone's owner reads numbers and times. It never affects what is stored or sent. */
export interface Locale {
  languageTag: string;
  usesMiles: boolean;
  /** Null leaves it to the language. */
  uses24HourClock: boolean | null;
}
