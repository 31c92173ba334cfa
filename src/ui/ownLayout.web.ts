/** A style for a box of fixed size and place: a change inside it does not lay out the page again. */
export const OWN_LAYOUT = { contain: "size layout" };
