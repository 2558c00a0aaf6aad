export const watchNetwork = (server, listener) => {
  const onChange = (event) => listener(event.type === 'online');
  for (const type of ['online', 'offline']) window.addEventListener(type, onChange);
  return () => ['online', 'offline'].forEach((type) => window.removeEventListener(type, onChange));
};
