/**
 * Shares out `count` turns between firms, in rotation. The last free one goes only to a firm that has none,
 * so one firm alone cannot make another wait.
 * Returns `inTurn(companyId, work)`, which runs `work` in a turn and resolves as that does.
 */
export const fairTurns = (count) => {
  // In the order in which they are next served.
  const firms = new Map();
  let free = count;

  const mayBegin = (firm) => firm.waiting.length > 0 && free > (firm.running ? 1 : 0);

  const handOut = () => {
    for (const firm of firms.values())
      while (mayBegin(firm)) {
        free -= 1;
        firm.running += 1;
        firm.waiting.shift()();
      }
  };

  return async (companyId, work) => {
    if (!firms.has(companyId)) firms.set(companyId, { running: 0, waiting: [] });
    const firm = firms.get(companyId);
    await new Promise((begin) => {
      firm.waiting.push(begin);
      handOut();
    });
    try {
      return await work();
    } finally {
      free += 1;
      firm.running -= 1;
      firms.delete(companyId);
      if (firm.running || firm.waiting.length) firms.set(companyId, firm);
      handOut();
    }
  };
};
