// Chrome shortens the page for the keyboard. Safari lays the keyboard over it.
export const keyboardHeight = () =>
  Math.max(0, Math.round(document.documentElement.clientHeight - visualViewport.height - visualViewport.offsetTop));

export const watchKeyboard = (listener) => {
  const listening = new AbortController();
  for (const type of ['resize', 'scroll'])
    visualViewport.addEventListener(type, listener, { signal: listening.signal });
  return () => listening.abort();
};
