import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, size, space, stage } from '@/theme/tokens';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  showsLabel?: boolean;
}

/** A button on the dark ground of the camera or the viewer. */
export function StageButton({
  icon,
  label,
  showsLabel,
  style,
  ...rest
}: Props) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, showsLabel && styles.labeled, style]}
      {...rest}
    >
      <Icon name={icon} size={22} color={stage.text} />
      {showsLabel && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: size.target,
    minHeight: size.target,
    borderRadius: radius.round,
    backgroundColor: stage.control,
  },
  labeled: { paddingHorizontal: space.lg },
  label: { color: stage.text },
});
