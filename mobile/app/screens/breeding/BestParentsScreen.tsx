import { parentResults } from '@dahlia/domain/breeding/parentResults';
import { percentOf } from '@dahlia/domain/common/counts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ParentPicture } from '@/components/crosses/ParentPicture';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { ListCard } from '@/components/ui/ListCard';
import { NothingHere } from '@/components/ui/NothingHere';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useGarden } from '@/hooks/useGarden';
import { size } from '@/theme/tokens';

export default function BestParentsScreen({
  navigation,
}: ScreenProps<'BestParents'>) {
  const { t } = useTranslation();
  const garden = useGarden();
  const results = useMemo(() => parentResults(garden), [garden]);
  return (
    <Screen scroll={false} title={t('pedigree.best')}>
      <List
        data={results}
        keyExtractor={({ parent }) => parent.identity}
        header={
          results.length > 0 && (
            <Text variant="small" tone="faint">
              {t('pedigree.bestHint')}
            </Text>
          )
        }
        renderItem={({ item: { parent, tally, crosses } }) => (
          <ListCard
            title={parent.name}
            subtitle={t('pedigree.kept', tally)}
            picture={<ParentPicture parent={parent} size={size.thumbnail} />}
            badges={[
              {
                label: `${percentOf(tally.keep, tally.raised)}%`,
                tone: tally.keep > 0 ? 'good' : 'neutral',
              },
            ]}
            facts={[
              {
                icon: 'git-merge-outline',
                text: t('crosses.count', { count: crosses }),
              },
              tally.none > 0 && {
                icon: 'time-outline',
                text: t('verdicts.tally.none', { count: tally.none }),
              },
            ]}
            onPress={() =>
              navigation.navigate('Pedigree', {
                kind: parent.kind,
                id: parent.id,
                show: 'descendants',
              })
            }
          >
            <ProgressBar
              tone="good"
              value={tally.keep}
              total={tally.raised}
              label={t('pedigree.kept', tally)}
            />
          </ListCard>
        )}
        empty={
          <NothingHere
            icon="trophy-outline"
            title={t('pedigree.bestNone')}
            message={t('pedigree.bestNoneMessage')}
          />
        }
      />
    </Screen>
  );
}
