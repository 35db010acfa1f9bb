import { render, screen } from "@testing-library/react-native";
import App from "@/app/App";
import { createStandIns, switchesOf } from "@/dev/standIns";
import StandInViews from "@/dev/standIns/StandInViews";
import { clock } from "@/src/device/clock";
import { setUpDiary } from "@/src/services/onboarding";
import { openDatabase } from "@/src/storage/openDatabase";
import { englishRegion, ids, stored } from "./diary";
import { memorySqlite } from "./nodeSqlite";
import { settle } from "./user";

/**
 * Launches the whole app on a new phone, over real SQLite.
 * - `answers` are onboarding's; `fresh` leaves onboarding to be done.
 * - `seed` writes what the diary already holds.
 * - `on` names the stand-ins' switches that start on, and `parts` replaces parts of the device.
 */
export async function launchApp({
  fresh = false,
  answers,
  seed,
  region = englishRegion,
  on = [],
  parts,
} = {}) {
  const base = { sqlite: memorySqlite(), clock };
  const standIns = createStandIns(base);
  const switches = switchesOf(standIns);
  const device = { ...base, ...standIns, ids, region, haptics: { tick: jest.fn() }, ...parts };

  // The app does not hear of writes through this second handle, so use it before a launch.
  const database = await openDatabase(base);
  if (!fresh) await database.write((tx) => setUpDiary(tx, region.units, answers));
  if (seed) await database.write(seed);
  on.forEach((name) => switches[name].set(true));

  async function open() {
    render(
      <>
        <App device={device} />
        <StandInViews standIns={standIns} />
      </>,
    );
    await settle();
  }

  const close = () => screen.unmount();

  async function restart() {
    close();
    await open();
  }

  await open();
  return {
    device,
    switches,
    database,
    open,
    close,
    restart,
    stored: (kind) => stored(database, kind),
  };
}
