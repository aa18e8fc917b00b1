import { lazy } from "react";

/** Returns a component that loads the export `name` of `importModule()` when it first renders. */
export function loadComponent(importModule, name) {
  return lazy(async () => ({ default: (await importModule())[name] }));
}
