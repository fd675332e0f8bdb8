import { t } from 'i18next';

export function showPageTitle(title: string): void {
  document.title = `${title} · ${t('common.appName')}`;
}
