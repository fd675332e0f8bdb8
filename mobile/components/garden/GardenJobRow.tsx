import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useToday';
import { size, space } from '@/theme/tokens';
import { jobsFor } from './gardenJobs';

/** The year's jobs, one tap away. Those in season stand first, in gold. */
export const GardenJobRow = memo(function GardenJobRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = Number(useToday().slice(5, 7));
  // A mouse cannot swipe to the jobs past the edge.
  const isWide = useIsWide();
  return (
    <ChipRow wrap={isWide} label={t('garden.jobs')}>
      {jobsFor(month).map(({ label, icon, route, months }) => (
        <Card
          key={label}
          flush
          style={[styles.job, isWide && styles.wrapped]}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        >
          <IconCircle
            name={icon}
            size={32}
            tone={months.includes(month) ? 'gold' : 'action'}
          />
          <Text variant="label">{t(label)}</Text>
        </Card>
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  job: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  wrapped: { marginBottom: space.sm },
});
