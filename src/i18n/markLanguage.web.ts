/** Screen readers and the choice of Japanese glyphs follow the page's language. */
export function markLanguage(language: string): void {
  document.documentElement.lang = language;
}
