import type { ReactNode } from "react";
import type { SessionUser } from "../../../http/access.ts";
import { Form, SelectField, TextField } from "../../../website/components/Form.tsx";
import { Layout } from "../../../website/components/Layout.tsx";
import { usePage } from "../../../website/PageContext.ts";
import type { FormState } from "../../../website/submitForm.ts";
import { TimeZoneField } from "../../users/pages/TimeZoneField.tsx";

const LANGUAGE_OPTIONS = [
  { value: "pt-BR", label: "Português" },
  { value: "en", label: "English" },
];

interface AccountPageProps {
  user: SessionUser;
  profileState?: FormState;
  passwordState?: FormState;
}

function Section({
  id,
  title,
  description,
  children,
}: {
  id?: string;
  title: string;
  description?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <section id={id} className="card narrow">
      <h2>{title}</h2>
      {description && <p className="muted">{description}</p>}
      {children}
    </section>
  );
}

export function AccountPage({
  user,
  profileState = { values: { ...user } },
  passwordState,
}: AccountPageProps): ReactNode {
  const { t, searchParams } = usePage();
  const savedPart = (["profile", "password"] as const).find(
    (part) => part === searchParams.get("saved"),
  );
  return (
    <Layout title={t("profile.title")}>
      <section className="card narrow">
        <h1>{t("profile.title")}</h1>
        <p className="muted">{user.email}</p>
        {savedPart && (
          <p className="notice" role="status">
            {t(`profile.saved.${savedPart}`)}
          </p>
        )}
        <Form action="/account" state={profileState} submitLabel={t("profile.save")}>
          <TextField name="name" label={t("website.name")} autoComplete="name" />
          {user.role === "educator" && <TimeZoneField />}
          <SelectField
            name="language"
            label={t("profile.language")}
            hint={t("profile.languageHint")}
            options={LANGUAGE_OPTIONS}
          />
        </Form>
      </section>
      <Section
        id="password"
        title={t("website.password")}
        description={t("profile.passwordDescription")}
      >
        <Form
          action="/account/password#password"
          state={passwordState}
          submitLabel={t("profile.changePassword")}
          submitVariant="tonal"
        >
          <TextField
            name="password"
            type="password"
            label={t("profile.currentPassword")}
            autoComplete="current-password"
          />
          <TextField
            name="newPassword"
            type="password"
            label={t("website.newPassword")}
            hint={t("website.passwordHint")}
            autoComplete="new-password"
          />
        </Form>
      </Section>
      {user.role === "educator" && (
        <Section title={t("billing.account.title")}>
          <a className="button tonal" href="/account/payments">
            {t("billing.account.manage")}
          </a>
        </Section>
      )}
      <Section title={t("profile.signIns")} description={t("profile.signInsDescription")}>
        <Form
          action="/account/sign-out-everywhere"
          submitLabel={t("profile.signOutEverywhere")}
          submitVariant="tonal"
        />
        <Form action="/sign-out" submitLabel={t("profile.signOut")} submitVariant="text" />
      </Section>
      <Section title={t("profile.data")} description={t("profile.dataDescription")}>
        <a className="button tonal" href="/account/data">
          {t("profile.downloadData")}
        </a>
        <a className="button danger" href="/account/deletion">
          {t("profile.deletion.title")}
        </a>
      </Section>
    </Layout>
  );
}
