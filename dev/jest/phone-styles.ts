// Gives class names the styles that they have on a phone. NativeWind is otherwise off under Jest.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'src/lib/theme/global.css'],
  { encoding: 'utf8', stdio: 'pipe', env: { ...process.env, NATIVEWIND_OS: Platform.OS } },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
});
