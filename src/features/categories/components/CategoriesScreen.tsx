import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { QueryBoundary, ScreenLayout, ScrollPage } from "@/shared/components";
import { Card, FloatingButton, ListRow, SectionLabel } from "@/shared/design";
import { useCategories } from "../hooks/categoryQueries";
import { CATEGORY_KINDS } from "../utils/categoryAppearance";
import { CategoryAvatar } from "./CategoryAvatar";
import { CategoryFormSheet } from "./CategoryFormSheet";

const GROUPS = [...CATEGORY_KINDS, "archived"] as const;

export function CategoriesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCategories();
  const [openForm, setOpenForm] = useState<{ category?: Schema<"Category"> } | null>(null);

  function renderGroup(
    group: (typeof GROUPS)[number],
    categories: Schema<"Category">[],
  ): ReactNode {
    const members = categories.filter(
      ({ isArchived, kind }) => (isArchived ? "archived" : kind) === group,
    );
    if (members.length === 0) return null;
    return (
      <Fragment key={group}>
        <SectionLabel>{t(`categories.groups.${group}`)}</SectionLabel>
        <Card isList>
          {members.map((category) => (
            <ListRow
              key={category.id}
              leading={<CategoryAvatar category={category} />}
              title={category.name}
              onPress={() => setOpenForm({ category })}
            />
          ))}
        </Card>
      </Fragment>
    );
  }

  return (
    <ScreenLayout title={t("categories.title")}>
      <QueryBoundary query={query}>
        {(categories) => (
          <ScrollPage onRefresh={query.refetch}>
            {GROUPS.map((group) => renderGroup(group, categories))}
          </ScrollPage>
        )}
      </QueryBoundary>
      <FloatingButton label={t("categories.add")} onPress={() => setOpenForm({})} />
      {openForm && (
        <CategoryFormSheet category={openForm.category} onClose={() => setOpenForm(null)} />
      )}
    </ScreenLayout>
  );
}
