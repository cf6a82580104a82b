import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ShareLinkSheet, SheetRows } from "@/shared/components";
import { Chip, ChipGroup, FieldFrame, ListRow } from "@/shared/design";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { useServices } from "@/shared/hooks";
import { showErrorToast, showToast } from "@/shared/utils";
import { useSaveCaptureText, type CaptureText } from "../hooks/leadQueries";
import { getSourceLabel } from "../utils/leads";

const LINK_SOURCES = ["instagram", "whatsapp", "event"];

interface CapturePageSheetProps {
  page: Schema<"CapturePage">;
  onClose(): void;
}

function CaptureTextSheet({ page, onClose }: CapturePageSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveText = useSaveCaptureText();
  const form = useSubmittableForm<CaptureText>({
    defaultValues: { headline: page.headline, introduction: page.introduction },
    async onSubmit(fields) {
      await saveText.mutateAsync(fields);
      showToast(t("common.saved"));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("leads.capturePage.edit")}
      subtitle={t("leads.capturePage.editDescription")}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="headline"
        label={t("leads.capturePage.headline")}
        placeholder={page.defaultHeadline}
        nextField="introduction"
        isOptional
      />
      <FormTextField
        form={form}
        name="introduction"
        kind="multiline"
        label={t("leads.capturePage.introduction")}
        placeholder={page.defaultIntroduction}
        isOptional
      />
    </FormSheet>
  );
}

export function CapturePageSheet({ page, onClose }: CapturePageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { webBrowser } = useServices();
  const [source, setSource] = useState<string | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing) return <CaptureTextSheet page={page} onClose={() => setIsEditing(false)} />;
  return (
    <ShareLinkSheet
      title={t("leads.capturePage.title")}
      url={source ? `${page.url}?source=${source}` : page.url}
      onClose={onClose}
    >
      <FieldFrame label={t("leads.capturePage.source")}>
        <ChipGroup>
          {LINK_SOURCES.map((option) => (
            <Chip
              key={option}
              label={getSourceLabel(option, t)}
              isSelected={option === source}
              onPress={() => setSource(option === source ? null : option)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <SheetRows>
        <ListRow
          requiresConnection
          icon="pencil-outline"
          title={t("leads.capturePage.edit")}
          onPress={() => setIsEditing(true)}
        />
        <ListRow
          requiresConnection
          icon="open-in-new"
          title={t("links.preview")}
          onPress={() => webBrowser.openPage(page.url).catch(showErrorToast)}
        />
      </SheetRows>
    </ShareLinkSheet>
  );
}
