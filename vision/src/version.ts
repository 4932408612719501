/** Raise this when a model or an analysis changes: the server then redoes what it has stored. */
export const ANALYSIS_VERSION = 7;
