import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const FOLDER = path.join(import.meta.dirname, '../../mobile/app/routes');

/** Each route's path by name. Read as text, since importing them starts the app. */
export const ROUTE_PATHS: Record<string, string> = Object.fromEntries(
  readdirSync(FOLDER)
    .map(file => readFileSync(path.join(FOLDER, file), 'utf8'))
    .flatMap(source => source.split(/^export const /m).slice(1))
    .map(route => [/^\w+/.exec(route)?.[0], /path: '(.+)'/.exec(route)?.[1]])
);
