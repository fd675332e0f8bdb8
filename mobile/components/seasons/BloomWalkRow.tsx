import { daysBetween, yearOf, type Day } from '@dahlia/domain/common/days';
import type { PlantSummary } from '@dahlia/domain/garden/plantSummaries';
import { usualDaysToBloom } from '@dahlia/domain/seasons/seasons';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PlantPicture } from '@/components/garden/PlantPicture';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/locales/describeStock';
import { askToClearBloom, saveFirstBloom } from '@/stores/firstBloom';
import { size } from '@/theme/tokens';

interface Props {
  plant: PlantSummary;
  today: Day;
}

/** The whole card is the target, and ticking it never changes its height. */
export const BloomWalkRow = memo(function BloomWalkRow({
  plant,
  today,
}: Props) {
  const { t } = useTranslation();
  const { seasons } = plant;
  const year = yearOf(today);
  const season = seasons.find(one => one.year === year);
  const isMarked = !!season?.firstBloomOn;
  const usual = usualDaysToBloom(seasons.filter(one => one.year < year));
  const waiting = season?.plantedOn
    ? dotted(
        t('bloomWalk.dayOf', { days: daysBetween(season.plantedOn, today) }),
        usual && t('bloomWalk.usually', { days: usual.days })
      )
    : t('bloomWalk.noDate');

  return (
    <ListCard
      title={plant.name}
      picture={<PlantPicture plant={plant} size={size.thumbnail} />}
      selected={isMarked}
      onPress={() =>
        (isMarked ? askToClearBloom : saveFirstBloom)(plant, today)
      }
    >
      <Text
        variant={isMarked ? 'label' : 'small'}
        tone={isMarked ? 'gold' : 'faint'}
        numberOfLines={1}
      >
        {isMarked ? t('bloomWalk.today') : waiting}
      </Text>
    </ListCard>
  );
});
