import type { Variety } from '@dahlia/domain/library/variety';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { DetailsCard } from '@/components/ui/DetailsCard';
import { Text } from '@/components/ui/Text';
import { capitalized } from '@/locales/describe';

interface Props {
  variety: Variety;
}

export function VarietyFacts({ variety }: Props) {
  const { t } = useTranslation();
  const { form, formName, colors, sizeClass, hybridizer, year, unverified } =
    variety;
  return (
    <DetailsCard
      title={t('library.about')}
      icon="flower-outline"
      action={
        unverified && <Badge tone="watch" label={t('library.unverified')} />
      }
      details={[
        {
          label: t('traits.form'),
          value: formName
            ? capitalized(formName)
            : form && t(`traits.forms.${form}`),
        },
        { label: t('traits.color'), value: capitalized(colors.join(', ')) },
        {
          label: t('traits.size'),
          value: sizeClass && t(`traits.sizes.${sizeClass}`),
        },
        { label: t('traits.hybridizer'), value: hybridizer },
        { label: t('traits.year'), value: year && String(year) },
      ]}
    >
      {unverified && (
        <Text variant="small" tone="faint">
          {t('library.unverifiedWhy')}
        </Text>
      )}
    </DetailsCard>
  );
}
