// As much of a phone build as needs no SDK: code generation, autolinking, and the release bundles compiled to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

const runTool = (script, ...args) =>
  execFileSync(process.execPath, [path.resolve('node_modules/react-native', script), ...args], {
    cwd: 'app',
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** Every installed package that holds native code. */
const nativePackages = () =>
  Object.keys(readJson('package-lock.json').packages)
    .filter(
      (folder) =>
        folder.includes('node_modules/') &&
        existsSync(folder) &&
        readdirSync(folder).some((file) => file.endsWith('.podspec')),
    )
    .map((folder) => ({ folder, name: folder.split('node_modules/').at(-1) }));

/** Returns the bytecode's size, and the files that went into it. */
const compile = (platform, folder) => {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map((extension) =>
    path.join(folder, `${platform}.${extension}`),
  );
  const outputs = ['--bundle-output', bundle, '--sourcemap-output', map, '--assets-dest', folder];
  runTool(
    'cli.js',
    'bundle',
    '--platform',
    platform,
    '--entry-file',
    'index.js',
    '--dev',
    'false',
    '--minify',
    'false',
    ...outputs,
  );
  execFileSync(path.join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]), [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecode,
    bundle,
  ]);
  return { size: statSync(bytecode).size, sources: readJson(map).sources };
};

const fail = (problem) => {
  console.error(problem);
  process.exitCode = 1;
};

const packages = nativePackages();
for (const { name, folder } of packages) {
  const first = packages.find((other) => other.name === name);
  if (first.folder !== folder) fail(`${name} is installed twice: in ${first.folder} and ${folder}.`);
}

const { dependencies: linked } = JSON.parse(runTool('cli.js', 'config'));
const output = mkdtempSync(path.join(os.tmpdir(), 'putlog-bundles-'));
try {
  runTool('scripts/generate-codegen-artifacts.js', '--path', '.', '--targetPlatform', 'all', '--outputPath', output);
  for (const platform of ['android', 'ios']) {
    const { size, sources } = compile(platform, output);
    const isBundled = ({ folder }) => sources.some((source) => source.startsWith(path.resolve(folder) + path.sep));
    const used = packages.filter((found) => found.name !== 'react-native' && isBundled(found));
    for (const { name } of used)
      if (!linked[name]?.platforms[platform]) fail(`The ${platform} bundle uses ${name}, but autolinking misses it.`);
    console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode, ${used.length} native libraries`);
  }
} finally {
  rmSync(output, { recursive: true });
}
