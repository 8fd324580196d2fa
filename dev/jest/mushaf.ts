// What the mushaf needs of a phone: a size on screen, and the bundled font's bytes.
import { View } from 'react-native';

Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 390, height: 660 }) });

jest.mock('@/features/mushaf/services/skia', () => ({
  async loadSkia() {
    const skia = jest.requireMock('@shopify/react-native-skia');
    const font = jest.requireActual('node:fs').readFileSync('assets/quran/qaloon.ttf');
    return { ...skia, loadData: (_asset, read) => skia.loadData(Uint8Array.from(font), read) };
  },
}));

// These paint ahead on timers of their own, which may fire between any two steps of a test.
const SELF_TIMED = ['Tiles', 'TouchLayer', 'MushafWarmUp'];

beforeAll(() => {
  const { error } = console;
  console.error = (...parts) =>
    (String(parts[0]).includes('not wrapped in act') && SELF_TIMED.includes(parts[1])) || error(...parts);
});
