// An app carries its own copy of these rules, and says which with every request.

export const VERSION_HEADER = 'Putlog-Rules';

/** Raise it when a rule changes so that an app built before would show wrong hours, or offer what is now refused. */
export const RULES_VERSION = 3;
