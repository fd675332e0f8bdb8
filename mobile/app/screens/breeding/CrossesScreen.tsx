import { crossSummaries } from '@dahlia/domain/breeding/crosses';
import { searchPlants } from '@dahlia/domain/garden/plantSummaries';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { CrossCard } from '@/components/crosses/CrossCard';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { Stack } from '@/components/layout/Stack';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { NothingHere } from '@/components/ui/NothingHere';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useGarden } from '@/hooks/useGarden';

export default function CrossesScreen({ navigation }: ScreenProps<'Crosses'>) {
  const { t } = useTranslation();
  const garden = useGarden();
  const [typed, setTyped] = useState('');
  const all = useMemo(() => crossSummaries(garden), [garden]);
  const shown = searchPlants(all, typed);

  const seasonHeading = (year: number) => (
    <SectionHeading
      title={String(year)}
      action={
        <Text variant="small" tone="faint">
          {t('crosses.count', {
            count: shown.filter(({ cross }) => cross.fields.year === year)
              .length,
          })}
        </Text>
      }
    />
  );

  return (
    <Screen
      scroll={false}
      title={t('crosses.title')}
      toolbar={
        all.length > 0 && (
          <SearchBox
            label={t('crosses.search')}
            value={typed}
            onChange={setTyped}
          />
        )
      }
      footer={
        <Button
          icon="add"
          label={t('crosses.new')}
          onPress={() => navigation.navigate('CrossEditor')}
        />
      }
    >
      <List
        data={shown}
        keyExtractor={each => each.id}
        header={
          garden.count('seedling') > 0 && (
            <ChipRow>
              <Chip
                icon="walk-outline"
                label={t('judging.title')}
                onPress={() => navigation.navigate('JudgingWalk')}
              />
              <Chip
                icon="trophy-outline"
                label={t('pedigree.best')}
                onPress={() => navigation.navigate('BestParents')}
              />
            </ChipRow>
          )
        }
        renderItem={({ item: { id, cross }, index }) => (
          <Stack gap="sm">
            {shown[index - 1]?.cross.fields.year !== cross.fields.year &&
              seasonHeading(cross.fields.year)}
            <CrossCard
              garden={garden}
              cross={cross}
              onPress={() => navigation.navigate('Cross', { crossId: id })}
            />
          </Stack>
        )}
        empty={
          all.length > 0 ? (
            <NothingHere
              icon="search-outline"
              title={t('crosses.noMatches')}
              message={t('crosses.retype')}
            />
          ) : (
            <NothingHere
              icon="git-merge-outline"
              title={t('crosses.none')}
              message={t('crosses.noneMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
