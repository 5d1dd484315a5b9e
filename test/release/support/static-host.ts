import { once } from 'node:events';
import { cpSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { findFiles, PROJECT_ROOT } from './project-files';
import { addServiceWorker } from '../../../scripts/service-worker/add-service-worker';

const CHUNK_DIRECTORY = '/_expo/static/js/web';
export const UPDATED_CHUNK_DIRECTORY = '/_expo/static/js/updated';

export interface StaticHost {
  origin: string;
  /** Publishes a version in which every chunk has a new URL, and the old URLs are gone. */
  deployUpdate(): Promise<void>;
  stop(): void;
}

async function deployUpdate(directory: string): Promise<void> {
  renameSync(join(directory, CHUNK_DIRECTORY), join(directory, UPDATED_CHUNK_DIRECTORY));
  for (const path of [
    join(directory, 'index.html'),
    ...findFiles(join(directory, '_expo'), '.js'),
  ]) {
    const text = readFileSync(path, 'utf8');
    writeFileSync(path, text.replaceAll(CHUNK_DIRECTORY, UPDATED_CHUNK_DIRECTORY));
  }
  await addServiceWorker(directory);
}

/** Copies dist/ into `directory` and serves it, so a test can stop or update its own host. */
export async function startStaticHost(directory: string): Promise<StaticHost> {
  cpSync(join(PROJECT_ROOT, 'dist'), directory, {
    recursive: true,
    filter: (path) => !path.endsWith('.map'),
  });
  const server = createServer(
    sirv(directory, {
      dev: true,
      single: true,
      // The HTTP cache would hide a file that the service worker failed to precache.
      setHeaders: (response) => response.setHeader('Cache-Control', 'no-store'),
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    deployUpdate: () => deployUpdate(directory),
    stop: () => server.close().closeAllConnections(),
  };
}
