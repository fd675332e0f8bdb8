import type { PhotoMonth } from '@dahlia/domain/photos/gallery';
import type { Photo } from '@dahlia/domain/records/record';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { List } from '@/components/layout/List';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/ui/Text';
import { formatMonth } from '@/locales/format';
import { size, space } from '@/theme/tokens';

interface Props {
  months: PhotoMonth[];
  renderPhoto: (photo: Photo, size: number) => ReactElement;
  header: ReactNode;
  empty: ReactNode;
}

/** A month's heading, or its photos from `start` on. */
interface Line {
  month: PhotoMonth;
  start?: number;
}

function linesOf(months: PhotoMonth[], columns: number): Line[] {
  const lines: Line[] = [];
  for (const month of months) {
    lines.push({ month });
    for (let start = 0; start < month.photos.length; start += columns) {
      lines.push({ month, start });
    }
  }
  return lines;
}

export function GalleryGrid({ months, renderPhoto, ...parts }: Props) {
  const { t } = useTranslation();
  const columns = useWindowDimensions().width < size.sidebarFrom ? 3 : 5;
  const lines = useMemo(() => linesOf(months, columns), [months, columns]);
  return (
    <List
      {...parts}
      data={lines}
      gap="xs"
      keyExtractor={({ month, start }) => `${month.firstDay} ${start}`}
      getItemType={({ start }) => (start === undefined ? 'month' : 'photos')}
      renderItem={({ item: { month, start }, width }) => {
        if (start === undefined) {
          return (
            <Row justify="space-between" style={styles.month}>
              <Text variant="section" heading={2}>
                {formatMonth(month.firstDay)}
              </Text>
              <Text variant="small" tone="faint">
                {t('photos.count', { count: month.photos.length })}
              </Text>
            </Row>
          );
        }
        const side = (width - (columns - 1) * space.xs) / columns;
        // Keyed by column, so that a recycled row keeps its tiles.
        return (
          <Row gap="xs">
            {month.photos.slice(start, start + columns).map((photo, column) => (
              <Fragment key={column}>{renderPhoto(photo, side)}</Fragment>
            ))}
          </Row>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.md, paddingBottom: space.xs },
});
