// A phone app has no Reload or closing tab to warn of.
export const warnBeforeUnload = () => undefined;
