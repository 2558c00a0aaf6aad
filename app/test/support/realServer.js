// Through Node's own loader, since Jest's cannot read `import.meta`.
const load = process.getBuiltinModule('module').createRequire(__filename);
const { emptyStorage } = load('../../../api/test/support/database.js');
const { spawnServer } = load('../../../api/test/support/process.js');

/** The real server on empty storage. */
export const startRealServer = async () => {
  const storage = await emptyStorage();
  const server = await spawnServer(storage.env);
  return { ...server, stop: () => server.stop().then(storage.remove) };
};
