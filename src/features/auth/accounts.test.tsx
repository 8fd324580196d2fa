import { renderApp } from '../../../dev/jest/render-app';
import { screen } from '@testing-library/react-native';

test('a signed-in user opens into local data with no network', async () => {
  const { t } = await renderApp();
  expect(await screen.findByLabelText(t('tabs.settings'))).toBeOnTheScreen();
});

test('a new user is welcomed', async () => {
  const { t } = await renderApp({ role: null, language: 'ar' });
  expect(await screen.findByText(t('auth:tryAssessment'))).toBeOnTheScreen();
});
