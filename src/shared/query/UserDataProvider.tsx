import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import type { Schema } from "@/services/api";
import { getAppVersion } from "@/services/appConfig";
import { createEncryptedCache } from "@/services/encryptedCache";
import { UserContext, useServices } from "../hooks";
import { createCachePersister } from "./cachePersister";
import { CACHE_MAX_AGE_MS, createQueryClient } from "./queryClient";

interface UserDataProviderProps {
  user: Schema<"User">;
  children: ReactNode;
}

/** Holds one user's query cache. Mount it with the user's id as `key`. */
export function UserDataProvider({ user, children }: UserDataProviderProps): ReactNode {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));
  const [persister] = useState(() =>
    createCachePersister(createEncryptedCache(services.secureStorage)),
  );
  useEffect(() => persister.cancelPendingWrite, [persister]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_MAX_AGE_MS,
        // Another version of the app may expect other response shapes.
        buster: `${user.id} ${getAppVersion()}`,
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
      }}
    >
      <UserContext value={user}>{children}</UserContext>
    </PersistQueryClientProvider>
  );
}
