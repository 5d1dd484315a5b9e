import { readProjectFile } from './project-files';

/** What a production bundle must not contain, as patterns of module paths. */
const FORBIDDEN_MODULES = {
  "RxDB's dev-mode plugin": /node_modules\/rxdb\/(.+\/)?plugins\/dev-mode\//,
  // `replication-protocol` is outside `plugins`: schema migrations use it between local tables.
  'RxDB replication': /node_modules\/rxdb\/(.+\/)?plugins\/(replication|storage-remote)/,
  'an update client': /node_modules\/(expo-updates|expo-dev-client|react-native-code-push)\//,
  'test or tooling code': /^\/?(test|bench|scripts)\//,
};

/** The paths of the modules in a bundle, from the source map next to it. */
export function readModulePaths(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  return sources.map((path) => path.replaceAll('\\', '/'));
}

/** One message for each forbidden module in `modulePaths`, which must cover the whole app. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  // Otherwise an empty list, or another path format, would pass without matching any pattern.
  if (!modulePaths.includes('/index.ts')) {
    throw new Error('modulePaths does not include the entry point, /index.ts');
  }
  return Object.entries(FORBIDDEN_MODULES).flatMap(([description, pattern]) =>
    modulePaths.filter((path) => pattern.test(path)).map((path) => `${path} is ${description}`),
  );
}
