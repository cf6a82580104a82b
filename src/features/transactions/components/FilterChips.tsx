import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountAvatar, useAccounts } from "@/features/accounts";
import { CategoryAvatar, useCategories } from "@/features/categories";
import { OptionSheet } from "@/shared/components";
import { Avatar, Chip } from "@/shared/design";
import type { TransactionFilter } from "../hooks/transactionQueries";

interface FilterChipProps {
  label: string;
  allLabel: string;
  options: { value: string; title: string; leading: ReactNode }[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

function FilterChip({ label, allLabel, options, value, onChange }: FilterChipProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const allOption = {
    value: undefined,
    title: allLabel,
    leading: <Avatar icon="dots-grid" accent="slate" />,
  };
  return (
    <>
      <Chip
        hasMenu
        label={options.find((option) => option.value === value)?.title ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={[allOption, ...options]}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface FilterChipsProps {
  clientId: string;
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

export function FilterChips({ clientId, filter, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategories();
  const accounts = useAccounts(clientId).data?.items ?? [];
  return (
    <>
      <FilterChip
        label={t("common.category")}
        allLabel={t("categories.all")}
        options={categories.map((category) => ({
          value: category.id,
          title: category.name,
          leading: <CategoryAvatar category={category} />,
        }))}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
      <FilterChip
        label={t("common.account")}
        allLabel={t("accounts.all")}
        options={accounts.map((account) => ({
          value: account.id,
          title: account.name,
          leading: <AccountAvatar type={account.type} />,
        }))}
        value={filter.accountId}
        onChange={(accountId) => onChange({ ...filter, accountId })}
      />
    </>
  );
}
