import { eq } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { passwordLinks, type PasswordLink } from "../../db/tables/credentials.ts";
import type { Job } from "../../jobs/job.ts";
import { getTranslator } from "../../locales/translator.ts";
import { generateToken, hashToken } from "../../utils/crypto.ts";
import { renderEmail } from "../../website/renderEmail.tsx";
import { LINK_PURPOSES, type LinkPurpose } from "./purposes.ts";

function sendLinkEmail(
  { config, mailer }: Context,
  { email, language }: PasswordLink,
  kind: LinkPurpose | "existing_account",
  path: string,
): Promise<void> {
  const t = getTranslator(language);
  return mailer.sendEmail(
    renderEmail(config, {
      to: email,
      language,
      subject: t(`passwordLinks.emails.${kind}.subject`),
      paragraphs: [t(`passwordLinks.emails.${kind}.body`)],
      links: [{ label: t(`passwordLinks.emails.${kind}.action`), url: config.publicUrl + path }],
      footnote: t("passwordLinks.emails.footnote"),
    }),
  );
}

/** Decides here what to send, so that the page's response never reveals whether the address has an account. */
export const sendPasswordLinkJob: Job<{ linkId: string }> = {
  name: "send_password_link",
  async run(context, { linkId }) {
    const isThisLink = eq(passwordLinks.id, linkId);
    const [link] = await context.db.select().from(passwordLinks).where(isThisLink);
    if (!link) return;

    const isApplicable = link.purpose === "sign_up" ? link.userId === null : link.userId !== null;
    if (isApplicable) {
      const token = generateToken();
      await context.db
        .update(passwordLinks)
        .set({ tokenHash: hashToken(token) })
        .where(isThisLink);
      return sendLinkEmail(
        context,
        link,
        link.purpose,
        `${LINK_PURPOSES[link.purpose].path}/${token}`,
      );
    }
    if (link.userId)
      await sendLinkEmail(context, link, "existing_account", LINK_PURPOSES.password_reset.path);
    await context.db.delete(passwordLinks).where(isThisLink);
  },
};
