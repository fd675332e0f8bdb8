import { matchKey } from '@dahlia/domain/common/text';
import { searchPlants } from '@dahlia/domain/garden/plantSummaries';
import { totalsOf } from '@dahlia/domain/stock/totals';
import { placeSummaries } from '@dahlia/domain/storage/checking';
import { needsLookingAt } from '@dahlia/domain/storage/remedies';
import {
  belongsInStorage,
  byVariety,
  type VarietyGroup,
} from '@dahlia/domain/storage/varieties';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { List } from '@/components/layout/List';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { MembersOnly } from '@/components/storage/MembersOnly';
import { StockSum } from '@/components/storage/StockSum';
import { StorageCard } from '@/components/storage/StorageCard';
import { VarietyStockCard } from '@/components/storage/VarietyStockCard';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { NothingHere } from '@/components/ui/NothingHere';
import { Notice } from '@/components/ui/Notice';
import { SearchBox } from '@/components/ui/SearchBox';
import { useGarden } from '@/hooks/useGarden';
import { usePlants } from '@/hooks/usePlants';
import {
  describeAmount,
  describeCheck,
  describeCount,
  describePlace,
  dotted,
} from '@/locales/describeStock';

type Showing = 'byVariety' | 'byPlace' | 'toMend';

function useStorage() {
  const garden = useGarden();
  const everyPlant = usePlants(true);
  return useMemo(() => {
    const plants = everyPlant.filter(belongsInStorage);
    const stocks = plants.map(plant => plant.stock);
    const groups = byVariety(garden, plants);
    return {
      totals: totalsOf(stocks),
      byVariety: groups,
      byPlace: placeSummaries(stocks).map(place => ({
        ...place,
        searchKey: matchKey(place.place),
      })),
      toMend: groups.filter(group =>
        group.plants.some(plant => needsLookingAt(plant.stock))
      ),
    };
  }, [garden, everyPlant]);
}

export default function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const { t } = useTranslation();
  const store = useStorage();
  const [showing, setShowing] = useState<Showing>('byVariety');
  const [search, setSearch] = useState('');
  const [asked, setAsked] = useState<VarietyGroup>();
  const openStock = (plantId: string) =>
    navigation.navigate('Stock', { plantId });
  const title = t('storage.title');
  const insights = (
    <IconButton
      icon="stats-chart-outline"
      label={t('insights.title')}
      onPress={() => navigation.navigate('StorageInsights')}
    />
  );

  if (store.byVariety.length === 0) {
    return (
      <MembersOnly title={title}>
        <Screen title={title} actions={insights}>
          <NothingHere
            icon="cube-outline"
            title={t('storage.emptyTitle')}
            message={t('storage.emptyMessage')}
          >
            <Button
              label={t('storage.stocktake')}
              onPress={() => navigation.navigate('Stocktake')}
            />
            <Button
              variant="secondary"
              label={t('digging.title')}
              onPress={() => navigation.navigate('DigLog')}
            />
          </NothingHere>
        </Screen>
      </MembersOnly>
    );
  }

  const views = (['byVariety', 'byPlace', 'toMend'] as const).filter(
    view => view === showing || store[view].length > 0
  );
  type Item = (typeof store)[Showing][number];
  return (
    <Screen
      title={title}
      scroll={false}
      actions={
        <>
          {insights}
          <IconButton
            icon="pricetag-outline"
            label={t('market.sellExtras')}
            onPress={() => navigation.navigate('ListingEditor')}
          />
          <IconButton
            icon="keypad-outline"
            label={t('storage.stocktake')}
            onPress={() => navigation.navigate('Stocktake')}
          />
        </>
      }
      toolbar={
        <SearchBox
          label={t('storage.search')}
          value={search}
          onChange={setSearch}
        />
      }
    >
      <List<Item>
        data={searchPlants<Item>(store[showing], search)}
        keyExtractor={item => ('key' in item ? item.key : item.plants[0].id)}
        header={
          <Stack gap="sm">
            {!search && <StockSum figures={store.totals} />}
            {!search && store.totals.overPromised > 0 && (
              <Notice
                tone="bad"
                message={t('stock.problems.overPromised', {
                  amount: describeCount(store.totals.overPromised, 'tuber'),
                })}
                action={{
                  label: t('storage.showToMend'),
                  onPress: () => setShowing('toMend'),
                }}
              />
            )}
            <ChoiceField
              label={t('storage.view')}
              options={views.map(value => ({
                value,
                label: t(`storage.${value}`),
                count: store[value].length,
              }))}
              value={showing}
              onChange={setShowing}
              hideLabel
              scroll
            />
          </Stack>
        }
        renderItem={({ item }) =>
          'key' in item ? (
            <StorageCard
              title={describePlace(item.place)}
              subtitle={dotted(
                describeCount(item.plants, 'plant'),
                describeCheck(item)
              )}
              amount={item}
              onPress={() =>
                navigation.navigate('StoragePlace', { place: item.place })
              }
            />
          ) : (
            <VarietyStockCard
              group={item}
              onPress={() =>
                item.plants.length > 1
                  ? setAsked(item)
                  : openStock(item.plants[0].id)
              }
            />
          )
        }
        empty={<NothingHere icon="search" title={t('storage.noMatch')} />}
      />
      <ActionSheet
        open={!!asked}
        onClose={() => setAsked(undefined)}
        title={asked?.name ?? ''}
        actions={(asked?.plants ?? []).map(({ id, name, stock }, at) => ({
          label: `${at + 1}. ${name}`,
          detail: dotted(...Object.keys(stock.byLocation)),
          value: describeAmount({ tubers: stock.stored, clumps: stock.clumps }),
          onPress: () => openStock(id),
        }))}
      />
    </Screen>
  );
}
