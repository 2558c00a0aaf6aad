// The phone app is updated through its store.
export const takeUpdatesWhen = () => undefined;
