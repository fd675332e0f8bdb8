import { memo } from 'react';
import type { Judgment } from '@dahlia/domain/breeding/verdicts';
import type { VerdictValue } from '@dahlia/domain/records/breeding';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { verdictChoices } from './verdictBadge';

interface Props {
  /** The standing verdict, which is filled in. It can be given again. */
  value: VerdictValue;
  onPress: (verdict: Judgment) => void;
}

/** Keep, watch and cull, large enough for a gloved thumb. */
export const VerdictButtons = memo(function VerdictButtons({
  value,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  return (
    <Row role="radiogroup" aria-label={t('verdicts.title')} align="stretch">
      {verdictChoices().map(({ value: verdict, label, icon, tone }) => {
        const isChosen = verdict === value;
        const ink = isChosen ? 'onAction' : tone;
        const backgroundColor = tones[tone][isChosen ? 'text' : 'tint'];
        return (
          <Touchable
            key={verdict}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onPress(verdict)}
            style={[styles.button, { backgroundColor }]}
          >
            <Icon name={icon} tone={ink} size={22} />
            <Text variant="section" tone={ink} maxFontSizeMultiplier={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.thumbnail,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
});
