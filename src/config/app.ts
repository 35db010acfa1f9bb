import { version } from "@/package.json";

export const appVersion: string = version;

/** How Open Food Facts and users can reach whoever publishes this build. */
export const contact: string | undefined = process.env.EXPO_PUBLIC_CONTACT || undefined;
