import { Overlay, type OverlayProps } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { create } from 'zustand';
import { useDirection } from '@/lib/i18n/language';
import { radii, type Tone } from '@/lib/theme/tokens';
import { Button } from './Button';
import { DialogLayer } from './DialogLayer';
import { Direction } from './Direction';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface Question<Answer extends string> {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint?: string;
  choices: readonly { value: Answer; label: string; tone?: Tone }[];
  /** Replaces "Cancel". */
  cancelLabel?: string;
}

interface OpenQuestion extends Question<string> {
  answer(value: string | null): void;
}

const useOpenQuestion = create<OpenQuestion | null>(() => null);

export const useIsAsking = () => useOpenQuestion((question) => question !== null);

/** Resolves to the chosen value, or to null when cancelled. */
export function ask<Answer extends string>(question: Question<Answer>): Promise<Answer | null> {
  useOpenQuestion.getState()?.answer(null);
  return new Promise((resolve) => {
    function answer(value: Answer | null) {
      useOpenQuestion.setState(null, true);
      resolve(value);
    }
    useOpenQuestion.setState({ ...question, answer }, true);
  });
}

/** Asks before something is removed for good. */
export async function confirmRemoval({
  action,
  ...question
}: {
  title: string;
  hint?: string;
  action: string;
  cancelLabel?: string;
}) {
  const choices = [{ value: 'remove', label: action, tone: 'alert' }] as const;
  return (await ask({ ...question, icon: 'trash-outline', tone: 'danger', choices })) !== null;
}

// RNEUI types this prop as a class, though it renders any component.
const layer = DialogLayer as unknown as OverlayProps['ModalComponent'];

export function DialogHost() {
  const { t } = useTranslation();
  const direction = useDirection();
  const question = useOpenQuestion();
  if (!question) return null;
  const { choices, cancelLabel, answer, ...message } = question;
  return (
    <Overlay
      isVisible
      ModalComponent={layer}
      aria-label={message.title}
      onBackdropPress={() => answer(null)}
      pressableProps={{ accessible: false, tabIndex: -1 }}
      overlayStyle={{ width: '88%', maxWidth: 368, maxHeight: '90%', padding: 0, borderRadius: radii.sheet }}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Direction direction={direction} testID="dialog">
          <EmptyState {...message} iconSize={56}>
            {choices.map(({ value, label, tone }) => (
              <Button key={value} label={label} tone={tone} onPress={() => answer(value)} />
            ))}
            <Button label={cancelLabel ?? t('cancel')} tone="neutral" onPress={() => answer(null)} />
          </EmptyState>
        </Direction>
      </ScrollView>
    </Overlay>
  );
}
