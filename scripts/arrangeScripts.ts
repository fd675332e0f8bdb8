// Rearranges the scripts that an exported page starts with.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PART_SIZE = 500_000;

const tagOf = (name: string) =>
  new RegExp(`<script src="([^"]*/${name}-[^"]*)"[^>]*></script>`);

/** Parts, between Metro's module definitions, which a browser compiles side by side. */
function split(source: string): string[] {
  const size = source.length / Math.ceil(source.length / PART_SIZE);
  const parts = [''];
  for (const module of source.split(/^(?=__d\()/m)) {
    if ((parts.at(-1)?.length ?? 0) > size) parts.push('');
    parts[parts.length - 1] += module;
  }
  return parts;
}

function splitIntoTags(folder: string, url: string): string {
  const source = readFileSync(path.join(folder, url), 'utf8');
  rmSync(path.join(folder, url));
  const tags = split(source).map((part, index) => {
    const partUrl = url.replace(/\.js$/, `-${index}.js`);
    writeFileSync(path.join(folder, partUrl), part);
    return `<script src="${partUrl}" defer></script>`;
  });
  return tags.join('');
}

export function arrangeScripts(folder: string): void {
  const page = path.join(folder, 'index.html');
  const html = readFileSync(page, 'utf8')
    // What lazy screens share, which Expo would load at the start.
    .replace(tagOf('__common'), '<meta name="shared-script" content="$1">')
    .replace(tagOf('index'), (_, url) => splitIntoTags(folder, url));
  writeFileSync(page, html);
}
