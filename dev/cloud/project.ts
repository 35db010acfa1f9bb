/** Firebase keeps a project whose name starts with `demo-` away from every real service. */
export const demoProject = { projectId: "demo-brimful", apiKey: "demo-key" };

export const testLogin = { email: "test@brimful.example", password: "brimful-test" };

export const SMTP_PORT = 2525;

export const EMULATOR_LOG = "emulators.log";
