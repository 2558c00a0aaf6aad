// The page is the brand's green until the app draws over it, so there is nothing to hide.
export const hideSplash = () => {};
