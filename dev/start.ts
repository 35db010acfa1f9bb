import { concurrently } from "concurrently";

/** Expo's check for newer packages is the one step that would need the internet. */
const expo = { command: "expo start dev --offline --port 8081", env: { EXPO_NO_TELEMETRY: "1" } };

concurrently([expo], { raw: true }).result.catch(() => process.exit(1));
