/**
 * True in an iPhone's or iPad's browser, which deletes a site's storage after seven days without a visit. An icon on the
 * Home Screen is spared, and has storage of its own.
 */
export const needsHomeScreen = navigator.standalone === false && navigator.maxTouchPoints > 0;
