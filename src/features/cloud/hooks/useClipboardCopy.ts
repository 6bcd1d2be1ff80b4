import { toast } from "sonner-native";

import { useServices } from "@/services/ServicesContext";

/** The returned function copies `text`, then shows `confirmation` or the failure. */
export function useClipboardCopy(): (text: string, confirmation: string) => void {
  const { clipboard } = useServices();
  return (text, confirmation) => {
    clipboard.writeText(text).then(
      () => toast.success(confirmation),
      () => toast.error("That wasn't copied", { description: "Try again, or write it down." }),
    );
  };
}
