export const shareWords = async (text) => {
  if (!navigator.share) return navigator.clipboard.writeText(text).then(() => true);
  // Closing the sheet is no failure.
  await navigator.share({ text }).catch((error) => error.name === 'AbortError' || Promise.reject(error));
  return false;
};
