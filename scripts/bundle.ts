/** Compiles both release bundles to Hermes bytecode under build/bundles/ and checks them. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  type Bundle,
  type BundlePlatform,
  findBundleErrors,
  formatMegabytes,
} from './bundleChecks';

/** Metro writes one section per module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const PROJECT_ROOT = path.resolve(__dirname, '..');
const PLATFORMS: BundlePlatform[] = ['android', 'ios'];
const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermesc/osx-bin/hermesc',
  linux: 'hermesc/linux64-bin/hermesc',
  win32: 'hermesc/win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName: string, filePath: string): string {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), filePath);
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function bundleJavaScript(platform: BundlePlatform, outputPath: string): void {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${outputPath}`,
    `--sourcemap-output=${outputPath}.map`,
    `--assets-dest=${path.dirname(outputPath)}`,
  ]);
}

function compileBytecode(inputPath: string, outputPath: string): void {
  const compilerPath = HERMES_COMPILER_BY_HOST[process.platform];
  if (!compilerPath) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }
  runCommand(resolvePackageFile('hermes-compiler', compilerPath), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${outputPath}`,
    inputPath,
  ]);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: IndexSourceMap = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    );
}

function buildBundle(platform: BundlePlatform): Bundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', 'bundles', platform);
  const javaScriptPath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  bundleJavaScript(platform, javaScriptPath);
  compileBytecode(javaScriptPath, bytecodePath);

  return {
    platform,
    sourcePaths: readSourcePaths(`${javaScriptPath}.map`),
    javaScriptByteCount: statSync(javaScriptPath).size,
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}

for (const platform of PLATFORMS) {
  const bundle = buildBundle(platform);
  const bytecodeSize = formatMegabytes(bundle.bytecodeByteCount);
  const javaScriptSize = formatMegabytes(bundle.javaScriptByteCount);
  console.log(
    `${platform}: ${bytecodeSize} of bytecode from ${javaScriptSize} of JavaScript`,
  );

  for (const error of findBundleErrors(bundle)) {
    console.error(error);
    process.exitCode = 1;
  }
}
