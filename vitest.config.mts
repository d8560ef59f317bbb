import { defineConfig } from 'vitest/config';

// Vitest runs the plain TypeScript tests (*.test.ts). Jest runs those that need React Native (*.test.tsx).
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { include: ['**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
