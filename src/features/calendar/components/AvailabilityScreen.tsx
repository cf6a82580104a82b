import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Card, Chip, ChipGroup, Icon, ListRow, Text } from "@/shared/design";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { useUser } from "@/shared/hooks";
import { useAvailability, useSaveAvailability, type Availability } from "../hooks/calendarQueries";
import { useAvailabilityEditor } from "../hooks/useAvailabilityEditor";
import { listDurationOptions } from "../utils/meetings";
import { BlockedDatesCard } from "./BlockedDatesCard";
import { WeeklyHoursCard } from "./WeeklyHoursCard";

function LocationSheet({
  availability,
  onClose,
}: {
  availability: Availability;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { mutateAsync: saveAvailability } = useSaveAvailability();
  const form = useSubmittableForm<{ location: string }>({
    defaultValues: { location: availability.location },
    onSubmit: (fields) => saveAvailability({ ...availability, ...fields }).then(onClose),
  });
  return (
    <FormSheet form={form} title={t("availability.location")} onClose={onClose}>
      <FormTextField
        form={form}
        name="location"
        label={t("availability.locationLabel")}
        hint={t("availability.locationHint")}
        isOptional
      />
    </FormSheet>
  );
}

function AvailabilityCards({ savedAvailability }: { savedAvailability: Availability }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const editor = useAvailabilityEditor(savedAvailability);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { availability, saveChanges } = editor;
  return (
    <>
      <Card title={t("availability.meetingLength")}>
        <ChipGroup>
          {listDurationOptions(availability.slotMinutes).map((minutes) => (
            <Chip
              key={minutes}
              requiresConnection
              label={t("calendar.minutes", { minutes })}
              isSelected={minutes === availability.slotMinutes}
              onPress={() => saveChanges({ slotMinutes: minutes })}
            />
          ))}
        </ChipGroup>
      </Card>
      <WeeklyHoursCard {...editor} />
      <BlockedDatesCard {...editor} />
      <Card isList>
        <ListRow
          requiresConnection
          icon="map-marker-outline"
          title={t("availability.location")}
          subtitle={availability.location || t("availability.locationLabel")}
          trailing={<Icon name="pencil-outline" size={20} color="onSurfaceVariant" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t("availability.footnote", { timeZone: timeZone.replaceAll("_", " ") })}
      </Text>
      {isSheetOpen && (
        <LocationSheet availability={availability} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** Each change is saved as it is made. */
export function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useAvailability();
  return (
    <ScreenLayout title={t("availability.title")}>
      <QueryBoundary query={query}>
        {(availability) => (
          <ScrollPage onRefresh={query.refetch}>
            <AvailabilityCards savedAvailability={availability} />
          </ScrollPage>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
