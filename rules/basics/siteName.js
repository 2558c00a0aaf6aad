/** What a site is called in a small space: the first part of its address, with the street if that part is only a number, a flat or a plot. */
export const siteName = (address) => {
  const parts = address.split(/[,\n]/).map((part) => part.trim());
  return /^((flat|unit|plot|block) )?(\d+\w?|\w)$/i.test(parts[0]) ? parts.slice(0, 2).join(' ') : parts[0] || address;
};
