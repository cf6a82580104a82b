import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip, type IconName } from "@/shared/design";
import { openExternalLink } from "@/shared/utils";
import type { Lead } from "../utils/leads";

const CHANNELS = {
  whatsapp: { icon: "whatsapp", getUrl: ({ phone }) => `https://wa.me/${phone.replace("+", "")}` },
  call: { icon: "phone-outline", getUrl: ({ phone }) => `tel:${phone}` },
  email: { icon: "email-outline", getUrl: ({ email }) => `mailto:${email}` },
} satisfies Record<string, { icon: IconName; getUrl(lead: Lead): string }>;

interface ContactChipProps {
  lead: Lead;
  channel: keyof typeof CHANNELS;
}

export function ContactChip({ lead, channel }: ContactChipProps): ReactNode {
  const { t } = useTranslation();
  const { icon, getUrl } = CHANNELS[channel];
  return (
    <Chip
      icon={icon}
      label={t(`leads.channels.${channel}`)}
      onPress={() => openExternalLink(getUrl(lead))}
    />
  );
}
