/** A phone has no such hint; see the browser's twin. */
export const OWN_LAYOUT = {};
