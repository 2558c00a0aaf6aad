/** For every FlashList: new rows at the top come into view, and little is drawn beyond the window, so that a list opens quickly. */
export const LIST_TUNING = { maintainVisibleContentPosition: { disabled: true }, drawDistance: 120 };
