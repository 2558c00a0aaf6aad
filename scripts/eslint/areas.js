// Areas are listed lowest first, and each may import only those before it. So no two ever import each other.
import { readdirSync } from 'node:fs';
import path from 'node:path';

/** The same names serve `rules/` and `api/src/services/`. */
const SHARED = `basics plumbing signIn notices rota cis pay hours payChanges reminders jobs planning people company account
  holiday whereNow payroll siteLogs vehicles equipment audit imports scheduled`;

const SCENES = `Notices Holiday SiteLogs Workforce Jobs Timesheets Clock Outbox SignIn Planning WhereNow Cis Payroll Vehicles Equipment
  Import Settings Home Menu`;

const ORDERS = { rules: SHARED, 'api/src/services': SHARED, 'app/src/scenes': SCENES };

const areaOf = (root, file) => path.relative(root, file).split(path.sep)[0];

export const oneWayAreas = {
  create: (context) => {
    const [root, names] = Object.entries(ORDERS).find(([folder]) => areaOf(folder, context.filename) !== '..');
    const order = names.split(/\s+/);
    const areas = readdirSync(root);
    const own = areaOf(root, context.filename);
    return {
      Program: (node) => {
        if (!order.includes(own)) context.report({ node, message: `Give ${own} a place in scripts/eslint/areas.js.` });
      },
      ImportDeclaration: (node) => {
        const other = areaOf(root, path.resolve(path.dirname(context.filename), node.source.value));
        if (areas.includes(other) && order.indexOf(other) > order.indexOf(own))
          context.report({ node, message: `${own} is below ${other}, so it cannot import it.` });
      },
    };
  },
};
