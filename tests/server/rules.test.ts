import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { getFirestore } from "firebase-admin/firestore";
import { demoProject } from "@/dev/cloud/project";

const collections = ["users", "users/ada/records", "loginCodes", "loginQuotas"];

const operations = {
  get: (store, path) => store.doc(`${path}/ada`).get(),
  list: (store, path) => store.collection(path).get(),
  "list across accounts": (store, path) => store.collectionGroup(path.split("/").at(-1)).get(),
  create: (store, path) => store.doc(`${path}/new`).set({ seq: 1 }),
  update: (store, path) => store.doc(`${path}/ada`).update({ seq: 2 }),
  delete: (store, path) => store.doc(`${path}/ada`).delete(),
};

const denied = { code: "permission-denied" };
const stores = {};
let environment;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: demoProject.projectId,
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  stores["the owner"] = environment.authenticatedContext("ada").firestore();
  stores["a stranger"] = environment.authenticatedContext("bob").firestore();
  stores["someone signed out"] = environment.unauthenticatedContext().firestore();
  for (const path of collections) await getFirestore().doc(`${path}/ada`).set({ seq: 1 });
});

afterAll(() => environment.cleanup());

describe.each(["the owner", "a stranger", "someone signed out"])("%s", (who) => {
  describe.each(collections)("in %s", (path) => {
    it.each(Object.keys(operations))("cannot %s", async (operation) => {
      await expect(operations[operation](stores[who], path)).rejects.toMatchObject(denied);
    });
  });
});

describe.each([{ role: "admin" }, { paid: true }])("%j", (privilege) => {
  it("cannot be added to one's own user document", async () => {
    const write = stores["the owner"].doc("users/ada").set(privilege, { merge: true });
    await expect(write).rejects.toMatchObject(denied);
  });

  it("cannot be put in a user document that does not exist yet", async () => {
    const write = stores["a stranger"].doc("users/bob").set(privilege);
    await expect(write).rejects.toMatchObject(denied);
  });
});
