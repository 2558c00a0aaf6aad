// Loaded into a server with --require. It puts the clock out by CLOCK_OUT_BY_DAYS, in the embedded database's thread too.
const OUT_BY_MS = Math.round(process.env.CLOCK_OUT_BY_DAYS * 86_400_000);
const realNow = Date.now;
const now = () => realNow() + OUT_BY_MS;

globalThis.Date = new Proxy(Date, {
  construct: (RealDate, given) => new RealDate(...(given.length ? given : [now()])),
  get: (RealDate, name) => (name === 'now' ? now : RealDate[name]),
});
