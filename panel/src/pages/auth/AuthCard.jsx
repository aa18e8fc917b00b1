import { IconTile } from "../../components/Badge.jsx";
import { Button } from "../../components/Button.jsx";
import { Logo } from "../../components/Logo.jsx";
import { ErrorNotice } from "../../components/Notice.jsx";
import { DocumentTitle } from "../../components/Page.jsx";
import styles from "./AuthCard.module.css";
import { CartonIllustration } from "./CartonIllustration.jsx";

/** The frame of every page outside a workspace. It fits a phone, where mail links are often opened. */
export function AuthCard({ icon, tone, title, message, footer, children }) {
  return (
    <div className={styles.layout}>
      <DocumentTitle title={title} />
      <main className={styles.main}>
        <Logo />
        <div className={styles.content}>
          {icon && <IconTile icon={icon} tone={tone} size={56} />}
          <div>
            <h1>{title}</h1>
            <p className={styles.message}>{message}</p>
          </div>
          {children}
        </div>
        <p className={styles.footer}>{footer}</p>
      </main>
      <aside className={styles.artwork}>
        <CartonIllustration />
        <p>
          <strong>Every box, measured and on record.</strong>
          Dimensions, chargeable weight and damage reports from all of your branches, as they happen.
        </p>
      </aside>
    </div>
  );
}

/** Submits `form` (from `useSchemaForm`) through `mutation`. */
export function AuthForm({ form, mutation, submitLabel, children }) {
  return (
    <form className={styles.form} noValidate onSubmit={form.handleSubmit((values) => mutation.mutate(values))}>
      {children}
      <ErrorNotice error={mutation.error} />
      <Button type="submit" variant="primary" isBusy={mutation.isPending}>
        {submitLabel}
      </Button>
    </form>
  );
}

export function OrDivider() {
  return <p className={styles.divider}>or</p>;
}
