import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';
import { injectManifest, type BuildResult } from 'workbox-build';

const WORKER_FILE_NAME = 'service-worker.js';

// Workbox's default of 2 MiB would skip canvaskit.wasm.
const MAX_FILE_SIZE_BYTES = 16 * 1024 * 1024;

const REGISTRATION_SCRIPT = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/${WORKER_FILE_NAME}'));</script>`;

/** Edits the exported page, not public/index.html, so the dev server never registers a worker. */
async function insertRegistration(htmlPath: string): Promise<void> {
  const html = await readFile(htmlPath, 'utf8');
  if (html.includes(REGISTRATION_SCRIPT)) return;
  await writeFile(htmlPath, html.replace('</body>', `${REGISTRATION_SCRIPT}</body>`));
}

/** Adds a service worker that precaches the web export in `outputDirectory`. */
export async function addServiceWorker(outputDirectory: string): Promise<BuildResult> {
  await insertRegistration(join(outputDirectory, 'index.html'));

  const workerPath = join(outputDirectory, WORKER_FILE_NAME);
  await build({
    entryPoints: [join(__dirname, 'worker.js')],
    outfile: workerPath,
    bundle: true,
    minify: true,
  });
  const result = await injectManifest({
    swSrc: workerPath,
    swDest: workerPath,
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'metadata.json'],
    // These names contain a content hash, so the HTTP cache's copy is always valid.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    maximumFileSizeToCacheInBytes: MAX_FILE_SIZE_BYTES,
  });
  if (result.warnings.length > 0) throw new Error(`injectManifest: ${result.warnings.join('\n')}`);
  return result;
}
