import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../../testing/renderApp.js";
import { ChoosePasswordScreen } from "../ChoosePasswordScreen.js";
import { EmailCodeScreen } from "../EmailCodeScreen.js";
import { EmailLinkScreen } from "../EmailLinkScreen.js";
import { SignInScreen } from "../SignInScreen.js";
import { SignUpScreen } from "../SignUpScreen.js";

test("Sign in names an invalid address without calling the server", async () => {
  const { server } = await renderScreen(SignInScreen, { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText("Email"), "operator@");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText("Enter an email address, such as name@example.com.")).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test("Sign in can reveal the password", async () => {
  await renderScreen(SignInScreen, { isSignedIn: false });
  fireEvent.press(screen.getByRole("button", { name: "Show password" }));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("Sign up from an invite names the workspace and role", async () => {
  const invite = { token: "token", email: "invitee@example.com", workspaceName: "Test Freight", role: "viewer" };
  await renderScreen(SignUpScreen, { isSignedIn: false, params: { invite } });
  expect(screen.getByText("You will join Test Freight with the Viewer role.")).toBeOnTheScreen();
});

test("the email link screen keeps the address typed on Sign in", async () => {
  await renderScreen(EmailLinkScreen, { isSignedIn: false, params: { email: "operator@example.com", isReset: true } });
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("operator@example.com");
});

test("the code screen asks for all six digits", async () => {
  await renderScreen(EmailCodeScreen, { isSignedIn: false, params: { email: "operator@example.com" } });
  fireEvent.changeText(screen.getByLabelText("Code"), "123");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  expect(await screen.findByText("Enter the 6-digit code from the email.")).toBeOnTheScreen();
});

test("Choose a password refuses a short one", async () => {
  await renderScreen(ChoosePasswordScreen);
  fireEvent.changeText(screen.getByLabelText("New password"), "short");
  fireEvent.press(screen.getByRole("button", { name: "Save password" }));
  expect(await screen.findByText("Use at least 8 characters.")).toBeOnTheScreen();
});
