import { parentOf } from '@dahlia/domain/breeding/parents';
import { ancestorsOf } from '@dahlia/domain/breeding/pedigree';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AncestorTree } from '@/components/crosses/AncestorTree';
import { DescendantTree } from '@/components/crosses/DescendantTree';
import { MissingRecordScreen } from '@/components/crosses/MissingRecordScreen';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';
import { useGarden } from '@/hooks/useGarden';

const VIEWS = ['ancestors', 'descendants'] as const;

export default function PedigreeScreen({
  route,
  navigation,
}: ScreenProps<'Pedigree'>) {
  const { t } = useTranslation();
  const garden = useGarden();
  const { kind, id, show } = route.params;
  const root = parentOf(garden, { kind, id });
  if (!root) {
    return (
      <MissingRecordScreen
        title={t('pedigree.title')}
        heading={t('pedigree.missing')}
      />
    );
  }
  const view = show ?? (root.seedling ? 'ancestors' : 'descendants');

  return (
    <Screen
      title={root.name}
      subtitle={t('pedigree.title')}
      scroll={view === 'ancestors'}
      toolbar={
        <ChoiceField
          hideLabel
          label={t('pedigree.view')}
          value={view}
          onChange={chosen => navigation.setParams({ show: chosen })}
          options={VIEWS.map(value => ({
            value,
            label: t(`pedigree.${value}`),
          }))}
        />
      }
    >
      {view === 'descendants' ? (
        <DescendantTree
          garden={garden}
          identity={root.identity}
          empty={
            <NothingHere
              icon="git-merge-outline"
              title={t('pedigree.noDescendants')}
              message={t('pedigree.noDescendantsMessage')}
            >
              <Button
                label={t('pedigree.use')}
                onPress={() => navigation.navigate('CrossEditor', { kind, id })}
              />
            </NothingHere>
          }
        />
      ) : root.seedling ? (
        <AncestorTree
          nodes={ancestorsOf(garden, root)}
          onFurther={next =>
            navigation.push('Pedigree', { kind: next.kind, id: next.id })
          }
        />
      ) : (
        <NothingHere
          icon="git-network-outline"
          title={t('pedigree.noAncestors')}
          message={t('pedigree.noAncestorsMessage')}
        />
      )}
    </Screen>
  );
}
