/** Only a browser shows the title of a page. */
export function showPageTitle(_title: string): void {}
