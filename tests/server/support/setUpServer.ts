import { deleteApp, initializeApp } from "firebase-admin/app";
import { demoProject } from "@/dev/cloud/project";

// Without these, the Admin SDK would turn to the real services.
if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error("Run these tests with `npm run test:server`");
}

const admin = initializeApp({ projectId: demoProject.projectId });

afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(admin));
