import { loadAsync } from 'expo-font';
import { create } from 'zustand';
import { fonts } from '@/lib/theme/tokens';
import qaloon from '../../../../assets/quran/qaloon.ttf';
import { createPainter } from './painter';
import { loadSkia } from './skia';

/** Something loaded once and kept. After a failure, `load` tries again. */
function resource<T>(fetchValue: () => Promise<T>) {
  const useState = create<{ value?: T; status: 'idle' | 'started' | 'failed' }>(() => ({ status: 'idle' }));
  function load(): void {
    if (useState.getState().status === 'started') return;
    useState.setState({ status: 'started' });
    fetchValue().then(
      (value) => useState.setState({ value }),
      () => useState.setState({ status: 'failed' }),
    );
  }
  return { useState, load };
}

let fontAttempts = 0;

export const textFont = resource(async () => {
  // In a browser a family that failed still counts as loaded, and would show in a fallback font.
  const family = `${fonts.qaloon}${fontAttempts++ || ''}`;
  await loadAsync(family, qaloon);
  return family;
});

export const glyphPainter = resource(async () => {
  const skia = await loadSkia();
  const typeface = await skia.loadData(qaloon, (data) => skia.Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error('The Qaloon font could not be read.');
  return createPainter(skia, typeface);
});

/** Loads what the mushaf draws with in the background, so that it opens at once and with no network. */
export function preloadMushaf(): void {
  textFont.load();
  glyphPainter.load();
}
