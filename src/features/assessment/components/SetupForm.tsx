import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Segments } from '@/components/Segments';
import { SESSION_TYPES, type SessionType } from '@/domain/kinds';
import { isValidRange, wholeSurah } from '@/domain/range';
import type { History } from '@/domain/suggestHistory';
import { MushafWarmUp } from '@/features/mushaf/components/MushafWarmUp';
import { compareAyahs } from '@/quran/ayahs';
import type { AyahRange } from '@/quran/types';
import { useSetupForm, type Preset } from '../hooks/useSetupForm';
import { asTyped, typedRange } from '../services/setupForm';
import { AyahPicker } from './AyahPicker';
import { QuickEnds } from './QuickEnds';
import { RangeSummary } from './RangeSummary';
import { SurahPickerSheet } from './SurahPickerSheet';

interface Props {
  header: ReactNode;
  history: History;
  preset: Preset;
  onStart: (type: SessionType, range: AyahRange) => void;
  /** Stands above the form. */
  children: ReactNode;
}

const SIDES = ['start', 'end'] as const;

export function SetupForm({ header, history, preset, onStart, children }: Props) {
  const { t } = useTranslation('assessment');
  const { values, errors, setType, setStart, setEnd } = useSetupForm(history, preset);
  const [choosing, setChoosing] = useState<keyof AyahRange | null>(null);
  const set = { start: setStart, end: setEnd };
  const range = typedRange(values);
  const { toRepeat } = history;
  const isRepeat =
    values.type === 'memorization' &&
    !!toRepeat &&
    SIDES.every((side) => compareAyahs(range[side], toRepeat[side]) === 0);
  const spanError = errors.end?.surah?.message;

  function pickSurah(side: keyof AyahRange, surah: number) {
    if (surah !== values[side].surah) set[side](asTyped(wholeSurah(surah)[side]));
  }

  return (
    <Screen
      testID="setup"
      header={header}
      footer={
        <Button
          label={t('setup.begin')}
          disabled={!isValidRange(range)}
          onPress={() => onStart(values.type, range)}
          className="flex-1"
        />
      }
      overlay={
        choosing && (
          <SurahPickerSheet
            selected={values[choosing].surah}
            onPick={(surah) => pickSurah(choosing, surah)}
            onClose={() => setChoosing(null)}
          />
        )
      }
    >
      {children}
      <Section label={`1 · ${t('setup.type')}`}>
        <Segments
          label={t('setup.type')}
          options={SESSION_TYPES.map((value) => ({ value, label: t(`setup.${value}`) }))}
          value={values.type}
          onChange={setType}
        />
      </Section>
      <Section label={`2 · ${t('setup.passage')}`}>
        {SIDES.map((side) => (
          <AyahPicker
            key={side}
            testID={side}
            label={t(`setup.${side}`)}
            value={values[side]}
            error={errors[side]?.ayah?.message}
            onChangeAyah={(ayah) => set[side]({ ...values[side], ayah })}
            onChooseSurah={() => setChoosing(side)}
          />
        ))}
        {!!spanError && <Notice tone="danger" text={spanError} />}
        <QuickEnds range={range} onPick={(end) => setEnd(asTyped(end))} />
      </Section>
      <Section label={`3 · ${t('setup.summary')}`}>
        <RangeSummary range={range} isRepeat={isRepeat} />
      </Section>
      <MushafWarmUp />
    </Screen>
  );
}
