// Metro drops no unused exports, so Lucide's index would bring every icon into the phone app. This imports each from its own file.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const LUCIDE = 'lucide-react-native';

const index = readFileSync(path.join(path.dirname(require.resolve(LUCIDE)), `../esm/${LUCIDE}.mjs`), 'utf8');
const fileOf = new Map(
  [...index.matchAll(/\{(.+)\} from '\.\/(icons\/.+)\.mjs'/g)].flatMap(([, names, file]) =>
    names.match(/\b[A-Z]\w*/g).map((name) => [name, file]),
  ),
);

module.exports = ({ template }) => ({
  visitor: {
    ImportDeclaration: (declaration) => {
      if (declaration.node.source.value !== LUCIDE) return;
      const imports = declaration.node.specifiers.map(({ imported, local }) => {
        if (!fileOf.has(imported?.name))
          throw declaration.buildCodeFrameError(`${local.name} is not one of Lucide's icons.`);
        return template.ast(`import ${local.name} from '${LUCIDE}/${fileOf.get(imported.name)}';`);
      });
      declaration.replaceWithMultiple(imports);
    },
  },
});
