/** A phone has no page to mark; the browser's twin does the work. */
export function markLanguage(_language: string): void {}
