import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FailureReason } from '@/lib/database/changes';
import type { SyncState as State } from '@/sync/unsentWork';
import { Refusal } from './Refusal';
import { SyncBadge } from './SyncBadge';

interface Props {
  recordId: string;
  state: State;
  failure: FailureReason | null;
  /** The record, with a SyncBadge where it suits. Without it, the badge stands alone. */
  children?: ReactNode;
}

/** A failed record gains buttons, so this goes around a Touchable and never inside one. */
export function SyncState({ recordId, state, failure, children = <SyncBadge state={state} /> }: Props) {
  return (
    <View className="gap-2">
      {children}
      {failure && <Refusal recordId={recordId} reason={failure} />}
    </View>
  );
}
