import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import serverPackage from '../apps/server/package.json' with { type: 'json' };
import rootPackage from '../package.json' with { type: 'json' };
import { exportBundles } from './expo-cli';

const COMPRESSIBLE_FILE = /\.(js|css|otf)$/;

/** Returns the server's own dependencies at their locked versions. The shared package is bundled instead. */
async function readRuntimeDependencies(): Promise<Record<string, string | undefined>> {
  const { packages } = JSON.parse(await readFile('package-lock.json', 'utf8')) as {
    packages: Record<string, { version: string }>;
  };
  const names = Object.keys(serverPackage.dependencies).filter((name) => !name.startsWith('@cheerline/'));
  return Object.fromEntries(
    names.map((name) => [
      name,
      (packages[`apps/server/node_modules/${name}`] ?? packages[`node_modules/${name}`])?.version,
    ]),
  );
}

export async function bundleServer(entryPoints: string[], outputDirectory: string): Promise<void> {
  await build({
    entryPoints,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(await readRuntimeDependencies()),
  });
}

async function writeCompressedCopies(directory: string): Promise<void> {
  for (const fileName of await readdir(directory, { recursive: true })) {
    if (!COMPRESSIBLE_FILE.test(fileName)) continue;
    const filePath = path.join(directory, fileName);
    await writeFile(`${filePath}.gz`, gzipSync(await readFile(filePath), { level: 9 }));
  }
}

/** Writes a directory that runs anywhere with `npm install && npm start`. */
export async function buildDistribution(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  const dependencies = await readRuntimeDependencies();
  await bundleServer(['apps/server/src/main.ts', 'apps/server/src/ops.ts'], outputDirectory);

  const { name, version, engines } = rootPackage;
  const scripts = { start: rootPackage.scripts.start.replace('dist/', ''), ops: 'node ops.js' };
  const manifest = { name, version, private: true, type: 'module', engines, scripts, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const webDirectory = path.join(outputDirectory, 'web');
  exportBundles('apps/mobile', ['web'], webDirectory);
  await writeCompressedCopies(webDirectory);
}
