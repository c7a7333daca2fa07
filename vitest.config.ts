import { defineConfig } from "vitest/config";

// Generous limits: the suites start databases, servers and browsers, often on two busy cores.
const patience = { testTimeout: 120_000, hookTimeout: 180_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: "domain", include: ["domain/test/**/*.test.ts"] } },
      {
        test: {
          name: "server",
          include: ["server/test/**/*.test.ts"],
          exclude: ["server/test/postgres/**"],
          globalSetup: "server/test/support/global-setup.ts",
          ...patience,
        },
      },
    ],
  },
});
