import { defineConfig } from 'drizzle-kit';

// After a change to a model, run `npx drizzle-kit generate --name WHAT` in this folder.
export default defineConfig({
  dialect: 'postgresql',
  schema: './src/domains/*/model.ts',
  out: './drizzle',
  casing: 'snake_case',
});
