export const usesAppleMaps = /iPhone|iPad|Macintosh/.test(navigator.userAgent);
