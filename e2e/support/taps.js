/** Counts what a person taps from now on. Returns a function that gives the count so far. */
export const countTaps = async (page) => {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
};
