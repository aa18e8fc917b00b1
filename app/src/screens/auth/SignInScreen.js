import { currentPasswordSchema, emailSchema } from "@cubemark/common/validation";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import * as z from "zod";

import { EmailField, PasswordField } from "../../components/account/AccountFields.js";
import { AppText } from "../../components/AppText.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Screen } from "../../components/Screen.js";
import { setPasswordPrompt } from "../../state/passwordPrompt.js";
import { useApi } from "../../state/services.js";
import { useSession, useSessionActions } from "../../state/session.js";
import { colors, spacing } from "../../theme/index.js";
import { useApiForm } from "../../utils/useApiForm.js";
import { WelcomeCard } from "./WelcomeCard.js";

const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }) {
  const api = useApi();
  const { expiredEmail } = useSession();
  const { signIn } = useSessionActions();
  const { control, submitForm, isBusy, error } = useApiForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? "", password: "" },
    async onSubmit(credentials) {
      setPasswordPrompt("none");
      await signIn(await api.logIn(credentials));
    },
  });
  const email = useWatch({ control, name: "email" });

  return (
    <Screen>
      <View style={styles.column}>
        <WelcomeCard />
        {Boolean(expiredEmail) && (
          <Banner
            tone="primary"
            title="Your session has ended"
            message="Sign in again. Unsent work is kept on this device."
          />
        )}
        <Card>
          <EmailField control={control} />
          <PasswordField
            control={control}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          {Boolean(error) && <Banner tone="danger" title={error} />}
          <Button title="Sign in" isBusy={isBusy} onPress={submitForm} style={styles.submitButton} />
          <Button
            title="Email me a sign-in link"
            icon="mail-outline"
            variant="tinted"
            onPress={() => navigation.navigate("EmailLink", { email, isReset: false })}
          />
          <Button
            title="Forgot password?"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate("EmailLink", { email, isReset: true })}
            style={styles.forgotButton}
          />
        </Card>
        <View style={styles.signUpRow}>
          <AppText color={colors.mutedText}>New to Cubemark?</AppText>
          <Button title="Create account" variant="plain" isCompact onPress={() => navigation.navigate("SignUp")} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  submitButton: { marginTop: spacing.xs },
  forgotButton: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  signUpRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
});
