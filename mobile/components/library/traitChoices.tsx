import { COLORS, FORMS, SIZE_CLASSES } from '@dahlia/domain/library/variety';
import { t } from 'i18next';
import { capitalized } from '@/locales/describe';
import { ColorSwatch } from './ColorSwatch';

export const formChoices = () =>
  FORMS.map(value => ({ value, label: t(`traits.forms.${value}`) }));

export const sizeChoices = () =>
  SIZE_CLASSES.map(value => ({ value, label: t(`traits.sizes.${value}`) }));

export const colorChoices = (colors: readonly string[] = COLORS) =>
  colors.map(value => ({
    value,
    label: capitalized(value),
    picture: <ColorSwatch color={value} />,
  }));
