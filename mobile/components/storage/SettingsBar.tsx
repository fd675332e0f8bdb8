import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';

interface Props {
  text: string;
  onPress: () => void;
}

/** What every row is saved with, in one line that opens its form. */
export function SettingsBar({ text, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.bar}>
      <Icon name="options-outline" tone="gold" />
      <Text
        variant="small"
        numberOfLines={2}
        maxFontSizeMultiplier={size.barTextGrowth}
        style={styles.text}
      >
        {text}
      </Text>
      <Text
        variant="label"
        tone="action"
        maxFontSizeMultiplier={size.barTextGrowth}
      >
        {t('counting.change')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.inset,
  },
  text: { flex: 1 },
}));
