import { MutationCache, QueryClient } from "@tanstack/react-query";
import { toast } from "sonner-native";

declare module "@tanstack/react-query" {
  interface Register {
    mutationMeta: {
      /** The caller shows this mutation's error, so the default toast is omitted. */
      showsOwnError?: true;
    };
  }
}

export function createAppQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only the app writes to its database, and each write updates the queries that it affects.
      queries: { staleTime: Infinity, gcTime: Infinity, retry: false, networkMode: "always" },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _result, mutation) {
        if (mutation.meta?.showsOwnError) return;
        toast.error("That change wasn't saved", {
          description: "Check that your phone has free storage, then try again.",
        });
      },
    }),
  });
}
