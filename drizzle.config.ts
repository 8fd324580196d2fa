import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/lib/database/schema.ts',
  out: './drizzle',
});
