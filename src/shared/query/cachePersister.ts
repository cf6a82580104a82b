import type { PersistedClient, Persister } from "@tanstack/react-query-persist-client";
import { reportError } from "@/services/crashReporting";
import type { EncryptedCache } from "@/services/encryptedCache";

/** After UTF-8 and base64 encoding, this stays under the 2 MB that Android allows one entry. */
const MAX_CACHE_LENGTH = 1_200_000;
const WRITE_DELAY_MS = 500;

export interface CachePersister extends Persister {
  cancelPendingWrite(): void;
}

/** Keeps the most recently loaded queries that fit in `maxLength` characters. */
export function serializeCache(client: PersistedClient, maxLength: number): string {
  let remainingLength = maxLength;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // A query whose refetch failed still holds its last data, which must survive the next start.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createCachePersister(cache: EncryptedCache): CachePersister {
  let latestClient: PersistedClient;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function writeLatestClient(): void {
    timer = undefined;
    cache.writeText(serializeCache(latestClient, MAX_CACHE_LENGTH)).catch(reportError);
  }

  return {
    persistClient(client) {
      latestClient = client;
      timer ??= setTimeout(writeLatestClient, WRITE_DELAY_MS);
    },
    async restoreClient() {
      // An unreadable cache counts as empty, and the next write replaces it.
      const text = await cache.readText().catch(() => null);
      return text ? JSON.parse(text) : undefined;
    },
    removeClient: () => cache.writeText(""),
    cancelPendingWrite() {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
