import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '@/theme/styles';
import { space } from '@/theme/tokens';

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      color={usePalette().textFaint}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});
