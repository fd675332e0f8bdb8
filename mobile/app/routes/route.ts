import type { ReactNode } from 'react';

export type TabName = 'Library' | 'Garden' | 'Map' | 'Market' | 'Account';

/** A screen's entry. The name that it is exported under is its route name. */
export interface Route<Params extends object | undefined = undefined> {
  /** Such as `plants/:plantId`. Other params go in the query string. */
  path: string;
  /** The tab that Back leads to when a link or a reload opens this screen. */
  tab: TabName;
  /** The screen is the file's default export. */
  load: () => Promise<{ default: (props: never) => ReactNode }>;
  needsAccount?: boolean;
  /** Params come from a URL as text, unless parsed: `{ year: Number }`. */
  parse?: Record<string, (text: string) => unknown>;
  /** Never set: it only carries the type. */
  params?: Params;
}
