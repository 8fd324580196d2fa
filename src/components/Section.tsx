import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  /** The small line; it may stand alone or over a title. */
  label?: string;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ label, title, action, children }: Props) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View accessible role="heading" className="flex-1">
          {!!label && (
            <Text variant="label" color="muted">
              {label}
            </Text>
          )}
          {!!title && <Text variant="title">{title}</Text>}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}
