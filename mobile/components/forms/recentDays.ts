import { addDays, type Day } from '@dahlia/domain/common/days';
import { t } from 'i18next';

/** A day field's chips for today and yesterday. */
export const recentDays = (today: Day) => [
  { label: t('common.today'), day: today },
  { label: t('common.yesterday'), day: addDays(today, -1) },
];
