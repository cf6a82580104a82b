import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { getData } from "@/services/api";

export type Mutation<Variables = void, Data = unknown> = UseMutationResult<Data, Error, Variables>;

/** Sends one `Idempotency-Key` until a request succeeds, so that a retry creates no second record. */
export function useCreateMutation<Variables, Data>(
  sendRequest: (variables: Variables, headers: Record<string, string>) => Promise<{ data?: Data }>,
): Mutation<Variables, Data> {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  return useMutation({
    mutationFn: (variables: Variables) =>
      getData(sendRequest(variables, { "Idempotency-Key": idempotencyKey })),
    onSuccess: () => setIdempotencyKey(randomUUID()),
  });
}
