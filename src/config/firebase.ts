export type FirebaseSettings = { apiKey: string; projectId: string };

const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;

export const firebaseSettings: FirebaseSettings | null =
  apiKey && projectId ? { apiKey, projectId } : null;
