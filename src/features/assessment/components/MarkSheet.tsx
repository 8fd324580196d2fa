import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { confirmRemoval } from '@/components/Dialog';
import { ErrorTypeDisc } from '@/components/ErrorTypeDisc';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrowLayout } from '@/components/useIsNarrowLayout';
import { LIMITS } from '@/domain/limits';
import { ERROR_TYPES, type ErrorType } from '@/domain/marks';
import { cleanText } from '@/domain/typedText';
import { QuranText } from '@/features/mushaf/components/QuranText';
import { useFormat } from '@/lib/i18n/format';
import { tooLongMessage } from '@/lib/textRules';
import { markColors } from '@/lib/theme/tokens';
import type { WordRef } from '@/quran/types';
import { deselectWord, editDraft, markOn, markWord, removeMark, useDraft } from '../store/assessment';

interface Props {
  word: WordRef;
  missedBefore: boolean;
  onHeight: (height: number) => void;
}

export function MarkSheet({ word, missedBefore, onHeight }: Props) {
  const { t } = useTranslation('assessment');
  const format = useFormat();
  const isNarrow = useIsNarrowLayout();
  const mark = useDraft(({ marks }) => markOn(marks, word));
  const note = useDraft(({ typedNote }) => typedNote?.text) ?? mark?.note ?? '';
  const error = tooLongMessage(note, LIMITS.markNote);

  function choose(type: ErrorType) {
    markWord(word, type);
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  async function close() {
    if (mark && !error) return markWord(word, mark.type);
    const mayClose =
      cleanText(note) === '' ||
      (await confirmRemoval({
        title: t('unsaved.title'),
        hint: error ?? t('mark.needsType'),
        action: t('discard'),
        cancelLabel: t('unsaved.stay'),
      }));
    if (mayClose) deselectWord();
  }

  return (
    <Sheet label={t('mark.title')} onClose={close} onHeight={onHeight}>
      <View className="flex-row items-center gap-3">
        <QuranText word={word} size={32} />
        <View className="flex-1 items-end">
          <Text variant="small" color="muted">
            {t('ayahOfSurah', { surah: format.surah(word.surah), ayah: word.ayah })}
          </Text>
          {missedBefore && (
            <Text variant="small" medium color="warning">
              {t('mark.missedBefore')}
            </Text>
          )}
        </View>
      </View>
      <Field
        hideLabel
        icon="create-outline"
        label={t('mark.note')}
        placeholder={t('mark.note')}
        enterKeyHint="done"
        value={note}
        error={error}
        onChangeText={(text) => editDraft({ typedNote: { word, text } })}
      />
      <View className={`flex-row flex-wrap gap-3 ${error ? 'opacity-40' : ''}`}>
        {ERROR_TYPES.map((type) => {
          const { wash, ink } = markColors[type];
          const name = t(`errorType.${type}`);
          const current = mark?.type === type;
          return (
            <Touchable
              key={type}
              aria-label={current ? t('mark.current', { type: name }) : name}
              testID={`type-${type}`}
              disabled={!!error}
              onPress={() => choose(type)}
              className={`grow basis-2/5 flex-row items-center gap-2 rounded-card border-2 ${isNarrow ? 'min-h-button px-1' : 'min-h-[68px] pe-1 ps-2'}`}
              style={{ backgroundColor: wash, borderColor: current ? ink : wash }}
            >
              {!isNarrow && <ErrorTypeDisc type={type} onWash />}
              <Text medium align={isNarrow ? 'center' : 'start'} className="flex-1">
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {mark && (
        <Button
          compact
          plain
          tone="danger"
          icon="trash-outline"
          label={t('mark.remove')}
          onPress={() => removeMark(word)}
        />
      )}
    </Sheet>
  );
}
