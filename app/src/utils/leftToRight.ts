/** Keeps an address or a figure in its own order inside a right-to-left sentence. */
export const leftToRight = (text: string): string => `\u2066${text}\u2069`;
