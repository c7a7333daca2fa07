import { defineConfig } from "vitest/config";

// It may name a database with real data. Tests make their own, on TEST_DATABASE_URL if that is set.
delete process.env.DATABASE_URL;

// Generous limits: the suites start databases, servers and browsers, often on two busy cores.
const patience = { testTimeout: process.env.LONG_RUN ? 1_200_000 : 120_000, hookTimeout: 180_000 };

const project = (name: string, folder: string, options = {}) => ({
  test: { name, include: [`${folder}/**/*.test.ts`], ...patience, ...options },
});

const withDatabase = { globalSetup: "server/test/support/global-setup.ts" };

export default defineConfig({
  test: {
    projects: [
      project("domain", "domain/test"),
      project("server", "server/test", {
        ...withDatabase,
        exclude: ["server/test/{postgres,conformance}/**"],
      }),
      project("contract", "contract"),
      project("postgres", "server/test/postgres"),
      project("conformance", "server/test/conformance", withDatabase),
      project("e2e", "e2e", {
        globalSetup: "e2e/support/global-setup.ts",
        exclude: ["e2e/release/**"],
        expect: { poll: { timeout: 30_000 } },
      }),
      project("release", "e2e/release", { testTimeout: 900_000 }),
    ],
  },
});
