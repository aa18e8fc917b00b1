import "@fontsource-variable/inter";
import "./styles/global.css";

import { StrictMode } from "react";
import { createRoot } from "react-dom/client";

import { App } from "./App.jsx";
import { applyDesignTokens } from "./styles/designTokens.js";

applyDesignTokens(document.documentElement);

createRoot(document.getElementById("root")).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
