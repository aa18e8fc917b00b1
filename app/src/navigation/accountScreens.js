// The routes that need no workspace, by name. A stack opens at its first route.
import { ChoosePasswordScreen } from "../screens/auth/ChoosePasswordScreen.js";
import { EmailCodeScreen } from "../screens/auth/EmailCodeScreen.js";
import { EmailLinkScreen } from "../screens/auth/EmailLinkScreen.js";
import { SignInScreen } from "../screens/auth/SignInScreen.js";
import { SignUpScreen } from "../screens/auth/SignUpScreen.js";
import { SettingsScreen } from "../screens/settings/SettingsScreen.js";
import { CreateWorkspaceScreen } from "../screens/workspaces/CreateWorkspaceScreen.js";
import { WorkspacePickerScreen } from "../screens/workspaces/WorkspacePickerScreen.js";

export const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  EmailLink: EmailLinkScreen,
  EmailCode: EmailCodeScreen,
};

export const PASSWORD_SCREENS = { ChoosePassword: ChoosePasswordScreen };

export const ACCOUNT_SCREENS = {
  WorkspacePicker: WorkspacePickerScreen,
  CreateWorkspace: CreateWorkspaceScreen,
  Settings: SettingsScreen,
};
