import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../../..');

/** `path` is absolute, or relative to the project's root. */
export function readProjectFile(path: string): string {
  return readFileSync(resolve(PROJECT_ROOT, path), 'utf8');
}

/** The absolute paths under `directory`, at any depth, that end with `suffix`. */
export function findFiles(directory: string, suffix: string): string[] {
  const root = resolve(PROJECT_ROOT, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(root, path));
}

/** Parses the theme's source, because importing it needs React Native. */
export function readThemeColor(name: 'background' | 'accent'): { light: string; dark: string } {
  const pattern = new RegExp(`(?<= ${name}: ')#[0-9A-F]{6}`, 'g');
  const [light, dark] = readProjectFile('src/ui/theme.ts').match(pattern) ?? [];
  if (!light || !dark) throw new Error(`src/ui/theme.ts lacks a light or dark "${name}" colour`);
  return { light, dark };
}
