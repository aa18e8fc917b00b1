import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { LoadingState } from "../components/StateView.js";
import { useIsPasswordPromptDue } from "../state/passwordPrompt.js";
import { useSession } from "../state/session.js";
import { colors, tones } from "../theme/index.js";
import { MailLinkHandler } from "./MailLinkHandler.js";
import { ACCOUNT_SCREENS, PASSWORD_SCREENS, SIGNED_OUT_SCREENS } from "./accountScreens.js";
import { WORKSPACE_SCREENS } from "./screens.js";
import { StorageErrorScreen } from "./StorageErrorScreen.js";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: tones.primary.solid, background: colors.page },
};

// From iOS 26 a swipe anywhere goes back by default, which would take the drags on corners and on the 3D snapshot.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function selectStack({ status, workspace }, isPasswordPromptDue) {
  if (status === "signedOut") return { key: "signedOut", screens: SIGNED_OUT_SCREENS };
  if (isPasswordPromptDue) return { key: "password", screens: PASSWORD_SCREENS };
  if (!workspace) return { key: "account", screens: ACCOUNT_SCREENS };
  return { key: workspace.id, screens: { ...WORKSPACE_SCREENS, ...ACCOUNT_SCREENS } };
}

export function RootNavigator() {
  const session = useSession();
  const isPasswordPromptDue = useIsPasswordPromptDue();
  const navigationRef = useNavigationContainerRef();

  if (session.status === "storageError") return <StorageErrorScreen error={session.error} />;

  const isLoading = session.status === "loading";
  const { key, screens } = selectStack(session, isPasswordPromptDue);
  return (
    <>
      {isLoading ? (
        <LoadingState label="Opening Cubemark" />
      ) : (
        // A new key starts a new stack, so that no screen outlives the user or workspace it was opened for.
        <NavigationContainer key={key} ref={navigationRef} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      )}
      {!isLoading && <MailLinkHandler navigationRef={navigationRef} />}
    </>
  );
}
