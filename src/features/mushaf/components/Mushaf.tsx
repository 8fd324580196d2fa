import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useSettings } from '@/lib/settings';
import { colors } from '@/lib/theme/tokens';
import { ayahFromOrdinal, ayahOrdinal } from '@/quran/ayahs';
import type { AyahRange, WordRef } from '@/quran/types';
import { useSize } from '../hooks/useSize';
import { createBookmark } from '../layout/bookmark';
import { pageMetrics } from '../layout/metrics';
import { layOutPassage } from '../layout/passage';
import { glyphPainter, preloadMushaf } from '../services/resources';
import { PassageView, type ReadingProps } from './PassageView';

export type { MushafHandle } from './PassageView';

export interface MushafProps extends ReadingProps {
  range: AyahRange;
  /** The text opens with this word's line on top. */
  initialWord?: WordRef | null;
}

function NotReady({ failed }: { failed: boolean }) {
  const { t } = useTranslation('mushaf');
  if (!failed) {
    return (
      <ActivityIndicator aria-label={t('opening')} size="large" color={colors.brand} style={{ flex: 1 }} />
    );
  }
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={t('failed.title')} hint={t('failed.hint')}>
      <Button label={t('retry')} onPress={preloadMushaf} />
    </EmptyState>
  );
}

/** A passage of the Qaloon text. It fills its parent and scrolls itself. */
export function Mushaf({ range, initialWord, ...props }: MushafProps) {
  const { value: painter, status } = glyphPainter.useState();
  useEffect(() => preloadMushaf(), []);
  const textSize = useSettings((settings) => settings.textSize);
  const { width, height, viewProps } = useSize();
  const [bookmark] = useState(() => createBookmark(initialWord));

  const first = ayahOrdinal(range.start);
  const last = ayahOrdinal(range.end);
  const passage = useMemo(() => {
    const ayahs = { start: ayahFromOrdinal(first), end: ayahFromOrdinal(last) };
    return width > 0 && layOutPassage(ayahs, pageMetrics(textSize, width));
  }, [first, last, textSize, width]);

  return (
    <View className="flex-1 bg-paper" {...viewProps}>
      {!painter && <NotReady failed={status === 'failed'} />}
      {painter && passage && (
        <PassageView
          // These move every row, so the text opens afresh at the bookmark.
          key={`${first} ${textSize} ${width}`}
          passage={passage}
          painter={painter}
          bookmark={bookmark}
          viewHeight={height}
          {...props}
        />
      )}
    </View>
  );
}
