import { byId, groupBy } from './collections.js';

const partsOf = (address) =>
  address
    .split(/[,\n]/)
    .map((part) => part.trim())
    .filter(Boolean);

const ONLY_A_NUMBER = /^((flat|unit|plot|block) )?(\d+\w?|\w)$/i;
const PART_OF_A_SITE = /^(flat|unit|plot|block|phase|building|core) \w{1,4}$/i;

const shortened = (address, extraParts) => {
  const parts = partsOf(address);
  const [first = address, ...rest] = ONLY_A_NUMBER.test(parts[0])
    ? [parts.slice(0, 2).join(' '), ...parts.slice(2)]
    : parts;
  return [first, ...rest.slice(0, Math.max(extraParts, Number(PART_OF_A_SITE.test(rest[0]))))].join(', ');
};

/** What a site is called in a small space: the first part of its address, with its street or its block where that is needed. */
export const siteName = (address) => shortened(address, 0);

const FORMS = [0, 1, 2].map((extraParts) => (site) => shortened(site.address, extraParts));

/** Gives jobs, or rows that name one, a `site_name` that no other job among them has. Two at one address add their references. */
export const withSiteNames = (rows) => {
  const siteOf = (row) => ({ id: row.job_id ?? row.id, address: row.site_address, ref: row.job_ref ?? row.ref });
  const sites = [...byId(rows.filter((row) => row.site_address).map(siteOf)).values()];
  const names = new Map();
  for (const [name, namesakes] of groupBy(sites, FORMS[0])) {
    for (const site of namesakes) {
      const isOwn = (form) => namesakes.every((other) => other === site || form(other) !== form(site));
      names.set(site.id, FORMS.find(isOwn)?.(site) ?? (site.ref ? `${name} (${site.ref})` : name));
    }
  }
  return rows.map((row) => (row.site_address ? { ...row, site_name: names.get(siteOf(row).id) } : row));
};
