import { Linking } from "react-native";
import type { LinksPort } from "@/src/ports/links";

export const links: LinksPort = {
  openSettings: () => void Linking.openSettings(),
  openUrl: (url) => void Linking.openURL(url),
};
