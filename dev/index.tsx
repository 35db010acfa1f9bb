import { createPhone } from "@/src/device/phone";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { keepThumbColor, treatMouseAsFinger } from "./browserQuirks";
import { createBrowserCloud, createPhoneCloud } from "./cloud/devCloud";
import DevApp from "./DevApp";
import { createStandIns, switchesOf } from "./standIns";
import { createSqliteStandIn } from "./standIns/sqlite";

const phone = createPhone();
const inBrowser = Platform.OS === "web";

// A phone keeps its real parts. Only its storage is wrapped, to load the sample diary or to fail.
const standIns = inBrowser ? createStandIns(phone) : undefined;
const handedIn = standIns ?? { sqlite: createSqliteStandIn(phone) };
const cloud = standIns ? createBrowserCloud(standIns.network) : createPhoneCloud();
const switches = { ...switchesOf(handedIn), ...cloud.switches };

if (inBrowser) {
  // An address such as /?sample&storageFull starts with those switches on.
  new URLSearchParams(location.search).forEach((_, name) => switches[name]?.set(true));
  treatMouseAsFinger();
  keepThumbColor();
}

const device = { ...phone, ...handedIn, cloud };

registerRootComponent(() => <DevApp device={device} switches={switches} standIns={standIns} />);
