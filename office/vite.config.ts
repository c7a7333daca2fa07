import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const DEMO = "http://127.0.0.1:4000";

export default defineConfig({
  base: "/office/",
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: { outDir: "dist/web", chunkSizeWarningLimit: 1200 },
  server: { proxy: { "/api": DEMO, "/media": DEMO, "/sandbox": DEMO } },
});
