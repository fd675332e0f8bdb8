import type { Traits } from '@dahlia/domain/library/variety';
import { t } from 'i18next';

export const capitalized = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** "Ball · Small · Dark red", with whatever is unknown left out. */
export const describeTraits = ({ form, sizeClass, colors }: Traits): string =>
  [
    form && form !== 'other' && t(`traits.forms.${form}`),
    sizeClass && t(`traits.sizes.${sizeClass}`),
    capitalized(colors.join(', ')),
  ]
    .filter(Boolean)
    .join(' · ');
