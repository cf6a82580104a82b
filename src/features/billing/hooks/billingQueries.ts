import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import {
  getData,
  type RequestBody,
  type RequestQuery,
  type ResponseBody,
  type Schema,
} from "@/services/api";
import {
  useApi,
  useCreateMutation,
  useOpenWebsite,
  usePagedQuery,
  type Mutation,
  type PagedQuery,
} from "@/shared/hooks";

const POLL_INTERVAL_MS = 3000;

type Charge = Schema<"Charge">;
export type ChargeFields = RequestBody<"/charges", "post">;
export type ChargeList = ResponseBody<"/charges">;

export function useCharges(
  filter: Pick<RequestQuery<"/charges">, "status" | "search">,
): PagedQuery<ChargeList> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["charges", filter],
    fetchPage: (cursor) => api.GET("/charges", { params: { query: { ...filter, cursor } } }),
    keepsPreviousData: true,
  });
}

export function useOpenCharges(clientId: string): UseQueryResult<Charge[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["charges", clientId],
    queryFn: async () =>
      (await getData(api.GET("/clients/{clientId}/charges", { params: { path: { clientId } } })))
        .items,
  });
}

/** Polls while the charge is pending. */
export function useCharge(chargeId: string | undefined): UseQueryResult<Charge> {
  const api = useApi();
  return useQuery({
    queryKey: ["charge", chargeId],
    queryFn: chargeId
      ? () => getData(api.GET("/charges/{chargeId}", { params: { path: { chargeId } } }))
      : skipToken,
    refetchInterval: ({ state }) => state.data?.status === "pending" && POLL_INTERVAL_MS,
    gcTime: 0,
  });
}

/** Follows a pending charge, so that its sheet and the lists change when the payment arrives. */
export function useLiveCharge(listedCharge: Charge): Charge {
  const queryClient = useQueryClient();
  const { data: charge = listedCharge } = useCharge(listedCharge.id);
  const hasChanged = charge.status !== listedCharge.status;
  useEffect(() => {
    if (hasChanged) void queryClient.invalidateQueries();
  }, [hasChanged, queryClient]);
  return charge;
}

export function useCreateCharge(): Mutation<ChargeFields, Charge> {
  const api = useApi();
  return useCreateMutation((body: ChargeFields, headers) =>
    api.POST("/charges", { body, headers }),
  );
}

export function useCancelCharge(chargeId: string): Mutation<void, Charge> {
  const api = useApi();
  return useMutation({
    mutationFn: () =>
      getData(api.POST("/charges/{chargeId}/cancellation", { params: { path: { chargeId } } })),
  });
}

export function usePayments(): PagedQuery<ResponseBody<"/payments">> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ["payments"],
    fetchPage: (cursor) => api.GET("/payments", { params: { query: { cursor } } }),
  });
}

export function usePaymentAccount(): UseQueryResult<Schema<"PaymentAccount">> {
  const api = useApi();
  return useQuery({
    queryKey: ["paymentAccount"],
    queryFn: () => getData(api.GET("/payment-account")),
  });
}

/** Opens the website's page. It is a mutation, so the queries reload when the user is back. */
export function useManagePaymentAccount(): () => void {
  const openWebsite = useOpenWebsite();
  return useMutation({ mutationFn: () => openWebsite("/account/payments") }).mutate;
}
