import type { StaticScreenProps } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ClientPickerSheet } from "@/features/clients";
import type { Schema } from "@/services/api";
import { AmountVisibilityButton, FormPage, ScreenLayout } from "@/shared/components";
import { Button, Card, IconButton, MoneyText, Stack, Text } from "@/shared/design";
import { useIsTextLarge, useMoneyFormatter } from "@/shared/hooks";
import { playSuccessHaptic, showErrorToast, showToast } from "@/shared/utils";
import { SIMULATORS, type SimulatorName } from "../definitions";
import { useSaveSimulation } from "../hooks/useSaveSimulation";
import { createNoteText } from "../utils/noteText";
import { createDefaultInputs, runSimulation } from "../utils/simulation";
import { ReportCard } from "./ReportCard";
import { SliderField } from "./SliderField";

export function SimulatorScreen({ route }: StaticScreenProps<{ name: SimulatorName }>): ReactNode {
  const { name } = route.params;
  const simulator = SIMULATORS[name];
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const isTextLarge = useIsTextLarge();
  const saveSimulation = useSaveSimulation();
  const [inputs, setInputs] = useState(() => createDefaultInputs(simulator));
  const [isPickingClient, setIsPickingClient] = useState(false);
  const simulation = runSimulation(simulator, inputs, { t, formatMoney });
  const headline = simulation.report?.headline;

  function saveToClient(client: Schema<"ClientSummary">): void {
    saveSimulation
      .mutateAsync({ clientId: client.id, text: createNoteText(name, inputs, t) })
      .then(() => {
        playSuccessHaptic();
        showToast(t("simulators.saved", { name: client.name }));
      }, showErrorToast);
  }

  // The footer repeats the result, which scrolls out of view while the lower sliders are in use.
  const footer = (
    <Stack gap="sm" style={!isTextLarge && styles.inlineFooter}>
      <View style={styles.result}>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {headline?.label ?? t("simulators.noResult")}
        </Text>
        {headline && <MoneyText variant="title" cents={headline.cents} />}
      </View>
      <Button
        requiresConnection
        label={t("simulators.saveToClient")}
        isDisabled={!headline}
        isLoading={saveSimulation.isPending}
        onPress={() => setIsPickingClient(true)}
      />
    </Stack>
  );
  return (
    <ScreenLayout
      title={t(`simulators.${name}.title`)}
      actions={
        <>
          <AmountVisibilityButton />
          <IconButton
            icon="refresh"
            label={t("simulators.reset")}
            onPress={() => setInputs(createDefaultInputs(simulator))}
          />
        </>
      }
      footer={footer}
    >
      <FormPage>
        <ReportCard simulation={simulation} />
        <Card title={t("simulators.inputs")}>
          <View>
            {Object.entries(simulator.fields).map(
              ([fieldName, field]) =>
                inputs[fieldName] && (
                  <SliderField
                    key={fieldName}
                    field={field}
                    input={inputs[fieldName]}
                    error={simulation.errors[fieldName]}
                    onChange={(input) =>
                      setInputs((previousInputs) => ({ ...previousInputs, [fieldName]: input }))
                    }
                  />
                ),
            )}
          </View>
        </Card>
      </FormPage>
      {isPickingClient && (
        <ClientPickerSheet
          title={t("simulators.saveToClient")}
          onSelect={saveToClient}
          onClose={() => setIsPickingClient(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  inlineFooter: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  result: { flexGrow: 1 },
});
