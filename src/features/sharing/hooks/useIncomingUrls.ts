import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/services/ServicesContext";

import { parseIncomingUrl } from "../importSource";

/** Navigates to Import for each file or share link that opens the app. */
export function useIncomingUrls(): void {
  const { fileTransfer } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      fileTransfer.subscribeToIncomingUrls((url) => {
        const source = parseIncomingUrl(url);
        if (source) navigation.navigate("Import", source);
      }),
    [fileTransfer, navigation],
  );
}
