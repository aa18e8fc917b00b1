import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/admin/",
  plugins: [react()],
  build: {
    // three.js is one chunk of about 550 kB, loaded only with a 3D snapshot.
    chunkSizeWarningLimit: 700,
  },
});
