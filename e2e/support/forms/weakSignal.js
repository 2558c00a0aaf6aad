const NOT_A_SAVE = /\/(attachments|notices\/delivered|writes\/settle)|preview/;

/**
 * Comes between a page and its server, and keeps live updates from it.
 * After `loseNextReply`, the next save is carried out but its reply is lost, and the signal stays gone until `restore`.
 */
export const weakSignal = async (page) => {
  let state = 'up';
  const isApiCall = ({ pathname }) => !pathname.startsWith('/app/');
  await page.route(isApiCall, async (route) => {
    const request = route.request();
    if (request.url().includes('/changes')) return undefined;
    if (state === 'down') return route.abort();
    if (state === 'up' || request.method() === 'GET' || NOT_A_SAVE.test(request.url())) return route.continue();
    const response = await route.fetch();
    if (!response.ok()) return route.fulfill({ response });
    state = 'down';
    return route.abort();
  });
  return {
    loseNextReply: () => (state = 'losing'),
    isDown: () => state === 'down',
    restore: () => (state = 'up'),
  };
};
