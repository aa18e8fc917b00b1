// Finds controls by role and accessible name. `scope` is a page or a locator, and a string `name` matches exactly.

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function getHeading(scope, name) {
  return scope.getByRole("heading", { name, exact: true });
}
