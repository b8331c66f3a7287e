// Builds the release bundles of index.js into build/, and compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runReactNative.mjs';

const DEVELOPMENT_DIRECTORIES = ['__tests__', 'bench', 'dev', 'e2e'];
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

function listDevelopmentModules(sourceMapPath) {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(({ map }) => map.sources)
    .map(source => path.relative('.', source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function buildBundle(platform) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds: hermesc needs no minifier, and Metro's cache ignores .env.
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const developmentModules = listDevelopmentModules(sourceMapPath);
  if (developmentModules.length > 0) {
    throw new Error(
      `${platform} bundle contains development modules: ${developmentModules.join(', ')}`,
    );
  }

  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}

buildBundle('ios');
buildBundle('android');
