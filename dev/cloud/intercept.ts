import { CloudError, type CloudPort } from "@/src/ports/cloud";
import type { NetworkPort } from "@/src/ports/network";

/** Stands between the app and a cloud. It may count a request, delay it, drop it or lose its reply. */
export type Interceptor = <Reply>(
  name: keyof CloudPort,
  send: () => Promise<Reply>,
) => Promise<Reply>;

export function intercept(cloud: CloudPort, through: Interceptor): CloudPort {
  return {
    signUp: (...input) => through("signUp", () => cloud.signUp(...input)),
    signIn: (...input) => through("signIn", () => cloud.signIn(...input)),
    requestCode: (...input) => through("requestCode", () => cloud.requestCode(...input)),
    signInWithCode: (...input) => through("signInWithCode", () => cloud.signInWithCode(...input)),
    setPassword: (...input) => through("setPassword", () => cloud.setPassword(...input)),
    push: (...input) => through("push", () => cloud.push(...input)),
    pull: (...input) => through("pull", () => cloud.pull(...input)),
    deleteAccount: (...input) => through("deleteAccount", () => cloud.deleteAccount(...input)),
    signOut: () => cloud.signOut(),
  };
}

export function onlyOnline(cloud: CloudPort, network: NetworkPort): CloudPort {
  return intercept(cloud, async (_, send) => {
    if (!(await network.isOnline())) throw new CloudError("unreachable");
    return send();
  });
}
