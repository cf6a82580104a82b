import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TodayMeetingsCard } from "@/features/calendar";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { FloatingButton } from "@/shared/design";
import { useUser } from "@/shared/hooks";
import { getFirstName } from "@/shared/utils";
import { useEducatorHome } from "../hooks/homeQueries";
import { useDayPeriod } from "../hooks/useDayPeriod";
import { AttentionCard } from "./AttentionCard";
import { CreateMenuSheet, CreationSheet, type Creation } from "./CreationSheets";
import { FirstStepsCard } from "./FirstStepsCard";
import { HomeActions } from "./HomeActions";
import { LimitAlertsCard } from "./LimitAlertsCard";
import { PracticeCard } from "./PracticeCard";

export function EducatorHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { name } = useUser();
  const dayPeriod = useDayPeriod();
  const query = useEducatorHome();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [creation, setCreation] = useState<Creation | null>(null);
  return (
    <ScreenLayout
      title={t(`home.greetings.${dayPeriod}`, { name: getFirstName(name) })}
      actions={<HomeActions />}
    >
      <QueryBoundary hasHero query={query}>
        {(home) => (
          <ScrollPage onRefresh={query.refetch}>
            <PracticeCard home={home} />
            <FirstStepsCard home={home} onStart={(kind) => setCreation({ kind })} />
            <TodayMeetingsCard meetings={home.todayMeetings} />
            {home.firstSteps.hasLimit && <LimitAlertsCard home={home} />}
            {home.attentionCount > 0 && <AttentionCard home={home} />}
          </ScrollPage>
        )}
      </QueryBoundary>
      <FloatingButton isIconOnly label={t("home.create")} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <CreateMenuSheet
          onSelect={(kind) => setCreation({ kind })}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {creation && <CreationSheet creation={creation} onChange={setCreation} />}
    </ScreenLayout>
  );
}
