import { useApi, useCreateMutation, type Mutation } from "@/shared/hooks";

interface SimulationNote {
  clientId: string;
  text: string;
}

export function useSaveSimulation(): Mutation<SimulationNote> {
  const api = useApi();
  return useCreateMutation(({ clientId, text }: SimulationNote, headers) =>
    api.POST("/clients/{clientId}/notes", {
      params: { path: { clientId } },
      body: { text },
      headers,
    }),
  );
}
