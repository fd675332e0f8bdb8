import { fileURLToPath } from 'node:url';

/** server/src and the built server/dist are siblings, so one path suits both. */
const inServer = (file: string) =>
  fileURLToPath(new URL(`../${file}`, import.meta.url));

/** What the server reads beside its code. `files` in package.json packs each. */
export const SHIPPED = {
  migrations: inServer('src/db/migrations'),
  starterList: inServer('assets/starter-varieties.csv'),
  webApp: inServer('../mobile/dist'),
};
