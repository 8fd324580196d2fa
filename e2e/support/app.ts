import { test as base, expect } from '@playwright/test';
import { createInstance } from 'i18next';
import { translationOptions } from '@/lib/i18n/options';

export { expect };

// The browser itself logs each request that fails, and flows make some fail on purpose.
const FAILED_REQUEST = /^Failed to load resource/;

function collectErrors(context, errors) {
  context.on('weberror', (event) => errors.push(event.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text())) errors.push(message.text());
  });
}

export const test = base.extend({
  /** The app's own strings, in the language of this run. */
  t: async ({ locale }, provide) => {
    await provide(await createInstance().init(translationOptions(locale.slice(0, 2))));
  },

  /** Fails any flow that logs an error. A flow that causes one on purpose takes it out of this list. */
  errors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a blank page on another device, with storage of its own. */
  anotherPhone: async ({ browser, errors }, provide) => {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, errors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });

/** Covered screens stay in the page, so plain getByText finds their text too. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });
