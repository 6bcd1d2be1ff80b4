import { createContext } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";

import type { Database } from "./database";

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, "DatabaseContext");
}
