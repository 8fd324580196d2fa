import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { SessionType } from '@/domain/kinds';
import { isValidRange } from '@/domain/range';
import type { History } from '@/domain/suggestHistory';
import { memorizationFrom, suggestMemorization } from '@/domain/suggestMemorization';
import { reviewFrom, suggestReview } from '@/domain/suggestReview';
import { isAyah } from '@/quran/ayahs';
import type { AyahRange } from '@/quran/types';
import {
  asTyped,
  ayahOf,
  setupSchema,
  typedRange,
  type SetupValues,
  type TypedAyah,
} from '../services/setupForm';

export interface Preset {
  type?: SessionType;
  range?: AyahRange;
}

const RULES = {
  memorization: { suggest: suggestMemorization, from: memorizationFrom },
  review: { suggest: suggestReview, from: reviewFrom },
};

function suggested(history: History, preset: Preset): SetupValues {
  const type = preset.type ?? (history.memorizedToday ? 'review' : 'memorization');
  const { start, end } = preset.range ?? RULES[type].suggest(history);
  return { type, start: asTyped(start), end: asTyped(end) };
}

export function useSetupForm(history: History, preset: Preset) {
  const [defaultValues] = useState(() => suggested(history, preset));
  const form = useForm({ defaultValues, resolver: yupResolver(setupSchema) });
  const [type, start, end] = useWatch({ control: form.control, name: ['type', 'start', 'end'] });
  const rangeIsChosen = useRef(!!preset.range);
  const chosenEnd = useRef<TypedAyah | null>(null);

  function show(values: Pick<SetupValues, 'start' | 'end'>) {
    form.setValue('start', values.start);
    form.setValue('end', values.end);
    void form.trigger();
  }

  /** The end follows the start, unless the teacher chose one that still fits. */
  function endAfter(newStart: TypedAyah): TypedAyah {
    const chosen = chosenEnd.current;
    if (!isAyah(ayahOf(newStart))) return chosen ?? end;
    if (chosen && isValidRange(typedRange({ start: newStart, end: chosen }))) return chosen;
    if (newStart.surah !== start.surah) chosenEnd.current = null;
    return asTyped(RULES[type].from(ayahOf(newStart), history).end);
  }

  return {
    values: { type, start, end },
    errors: form.formState.errors,
    setType(newType: SessionType) {
      form.setValue('type', newType);
      if (!rangeIsChosen.current) show(suggested(history, { type: newType }));
    },
    setStart(newStart: TypedAyah) {
      rangeIsChosen.current = true;
      show({ start: newStart, end: endAfter(newStart) });
    },
    setEnd(newEnd: TypedAyah) {
      rangeIsChosen.current = true;
      chosenEnd.current = newEnd;
      show({ start, end: newEnd });
    },
  };
}
