// Renders screens inside the real providers and data layer, with in-memory adapters and a stub API.
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { timeoutManager } from "@tanstack/react-query";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { useEffect } from "react";
import { Text } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ToastHost } from "../src/components/ToastHost.js";
import { ServicesProvider, useSessionManager } from "../src/state/services.js";
import { useSession } from "../src/state/session.js";
import { createTestId } from "./fixtures.js";
import { createMemoryAdapters } from "./memoryAdapters.js";
import { createSimulatedPhone } from "./simulatedPhone.js";
import { installStubServer } from "./stubServer.js";

// The library's mock reports zero insets at once, where the real provider waits for a native layout event.
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// An unused query is kept for five minutes, and its timer would keep Jest from exiting for that long.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

const API_URL = "http://api.test";
const Stack = createNativeStackNavigator();

class SilentWebSocket {
  close() {}
}

/** Signs in and syncs once, as an earlier launch of the app would have. */
async function storeSession({ deviceAdapters, server, isWorkspaceOpen, isOffline, prepare }) {
  const phone = createSimulatedPhone({ apiUrl: API_URL, deviceAdapters });
  await phone.launch();
  await phone.signIn({ token: "test-token", user: server.user }, isWorkspaceOpen ? server.workspaces[0]?.id : null);
  const userSession = phone.session;
  server.isOffline = isOffline;
  await prepare?.({ ...userSession, workspaceId: server.workspaces[0]?.id, server });
  await userSession.engine.requestPush();
  await phone.quit();
}

/**
 * @param {object} options Those of `installStubServer`, and:
 * @param {boolean} [options.isSignedIn]
 * @param {boolean} [options.isWorkspaceOpen] Whether the first workspace has been chosen.
 * @param {boolean} [options.isOffline] The phone synced once and has lost the server since.
 * @param {object} [options.deviceAdapters] Added to the in-memory adapters.
 * @param {{measurement?: object[], inspection?: object[]}} [options.drafts]
 * @param {Function} [options.prepare] Receives the earlier launch's session, for example to queue records.
 */
async function createEnvironment({ isSignedIn = true, isWorkspaceOpen = true, isOffline = false, ...options }) {
  globalThis.WebSocket = SilentWebSocket;
  const { routes = {}, drafts = {}, ...serverOptions } = options;
  const server = installStubServer(serverOptions);
  const deviceAdapters = { ...createMemoryAdapters(createTestId), ...options.deviceAdapters };

  async function prepare(session) {
    Object.assign(server.routes, routes);
    for (const [kind, kindDrafts] of Object.entries(drafts)) {
      kindDrafts.forEach((draft) => session.drafts.saveDraft({ workspaceId: session.workspaceId, kind }, draft));
    }
    await options.prepare?.(session);
  }

  if (isSignedIn) await storeSession({ deviceAdapters, server, isWorkspaceOpen, isOffline, prepare });
  else Object.assign(server, { routes, isOffline });
  server.requests.length = 0;
  return { server, deviceAdapters };
}

/** Lets the session load and pending stub requests and query notifications finish. Needs real timers. */
export async function flushUpdates() {
  for (let turn = 0; turn < 3; turn += 1) await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

function SessionGate({ onLoad, children }) {
  const sessionManager = useSessionManager();
  useEffect(() => onLoad(sessionManager), [onLoad, sessionManager]);
  return useSession().status === "loading" ? null : children;
}

function createWrapper(environment) {
  const exposeSession = (sessionManager) => {
    environment.getUserSession = () => sessionManager.state.getState().userSession;
  };
  return function Wrapper({ children }) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider deviceAdapters={environment.deviceAdapters} apiUrl={API_URL}>
          <SessionGate onLoad={exposeSession}>{children}</SessionGate>
        </ServicesProvider>
        <ToastHost />
      </GestureHandlerRootView>
    );
  };
}

function RoutePlaceholder({ route }) {
  return <Text>{`Route: ${route.name}`}</Text>;
}

/**
 * Renders `Component` as the top screen of a native stack, above a placeholder named "Previous". Resolves to
 * `{server, deviceAdapters, getUserSession, navigation}`; query the output with Testing Library's `screen`.
 *
 * @param {object} options Those of `createEnvironment`, and:
 * @param {string} [options.routeName]
 * @param {object} [options.params]
 * @param {string[]} [options.otherRoutes] Routes that the screen may open. Each shows the text "Route: NAME".
 * @param {Object<string, Function>} [options.screens] Real screens that it may open, by route name.
 */
export async function renderScreen(
  Component,
  { routeName = "Subject", params, otherRoutes = [], screens, ...options } = {},
) {
  const environment = await createEnvironment(options);
  const navigation = createNavigationContainerRef();
  const placeholders = Object.fromEntries(["Previous", ...otherRoutes].map((name) => [name, RoutePlaceholder]));
  render(
    <NavigationContainer
      ref={navigation}
      initialState={{ routes: [{ name: "Previous" }, { name: routeName, params }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries({ ...placeholders, ...screens, [routeName]: Component }).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: createWrapper(environment) },
  );
  await flushUpdates();
  return { ...environment, navigation };
}

/** Renders a hook for a signed-in user. Resolves to `{result, rerender, server, deviceAdapters, getUserSession}`. */
export async function renderAppHook(useHook, { initialProps, ...options } = {}) {
  const environment = await createEnvironment(options);
  const { result, rerender } = renderHook(useHook, { initialProps, wrapper: createWrapper(environment) });
  await flushUpdates();
  return { ...environment, result, rerender };
}

/** Renders the whole `App`, which the test imports. Resolves to `{server, deviceAdapters}`. */
export async function renderApp(App, options = {}) {
  const environment = await createEnvironment(options);
  render(<App deviceAdapters={environment.deviceAdapters} apiUrl={API_URL} />);
  await flushUpdates();
  return environment;
}
