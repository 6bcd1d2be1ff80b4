import { createContext, useState, type ReactNode } from "react";

import { useRequiredContext } from "@/lib/useRequiredContext";
import { useServices } from "@/services/ServicesContext";

import { createAnnouncer, type Announcer } from "./announcer";

const AnnouncerContext = createContext<Announcer | null>(null);

export function AnnouncerProvider({ children }: { children: ReactNode }): ReactNode {
  const { audioOutput } = useServices();
  const [announcer] = useState(() => createAnnouncer(audioOutput));
  return <AnnouncerContext value={announcer}>{children}</AnnouncerContext>;
}

export function useAnnouncer(): Announcer {
  return useRequiredContext(AnnouncerContext, "AnnouncerContext");
}
