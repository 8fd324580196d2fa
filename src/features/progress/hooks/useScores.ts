import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useLocalQuery } from '@/lib/localData';
import { readScorePage, type ScorePage } from '../services/scores';

export type ScoreView = Pick<ScorePage, 'filter' | 'page'>;

export function useScores(studentId: string) {
  const [view, setView] = useState<ScoreView>({ filter: 'both', page: 0 });
  const query = useLocalQuery<ScorePage>(
    ['scores', studentId, view],
    (db) => readScorePage(db, studentId, view.filter, view.page),
    {
      placeholderData: keepPreviousData,
    },
  );
  return { query, view, setView };
}
