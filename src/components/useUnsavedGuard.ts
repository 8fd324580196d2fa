import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { confirmRemoval } from './Dialog';

export const confirmDiscardTyped = () =>
  confirmRemoval({
    title: t('unsaved.title'),
    hint: t('unsaved.hint'),
    action: t('discard'),
    cancelLabel: t('unsaved.stay'),
  });

/** Asks before leaving a screen that holds typed, unsaved text. */
export function useUnsavedGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmDiscardTyped()) navigation.dispatch(data.action);
  });
}
