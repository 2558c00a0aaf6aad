/**
 * As much of `fetch` as `callApi` uses. React Native's own hands over each reply from a timer, and Android stops timers
 * while the app is out of sight, so one tap would be sent and the rest would wait.
 */
export const sendWithoutTimers = (url, { method, headers, body, signal }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.onload = () =>
      resolve({
        status: request.status,
        ok: request.status >= 200 && request.status < 300,
        headers: { get: (name) => request.getResponseHeader(name) },
        text: async () => request.responseText,
      });
    Object.assign(request, { onerror: reject, ontimeout: reject, onabort: reject });
    request.open(method, url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    signal.addEventListener('abort', () => request.abort());
    request.send(body ?? null);
  });
