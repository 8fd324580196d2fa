import { ActivityIndicator } from 'react-native';
import { Icon, IconDisc, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/lib/theme/tokens';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  danger?: boolean;
  busy?: boolean;
}

export function ActionRow({ icon, label, onPress, danger, busy }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={() => onPress()}
      className="flex-row items-center gap-3"
    >
      <IconDisc name={icon} tone={danger ? 'danger' : 'brand'} />
      <Text medium color={danger ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.brand} />
      ) : (
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      )}
    </Touchable>
  );
}
