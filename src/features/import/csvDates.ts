import { daySchema, type Day } from "@/src/records/fields";
import { keyword } from "./csvHeader";

/** Month first leads, because that is how Lose It writes dates. */
export const dateOrders = ["monthFirst", "dayFirst"] as const;
export type DateOrder = (typeof dateOrders)[number];

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const TIME = /(t|,? )\d{1,2}:\d\d.*$/;

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const DIGITS_ONLY = /^(\d{4})(\d\d)(\d\d)$/;
/** Dashes need the whole year, since `26-03-02` could as well start with it. */
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)(?:[/.] ?|-(?=\d{4}))(\d{4}|\d\d)$/;
const DAY_THEN_NAME = /^(\d\d?)[-/. ]+([a-z]{3})[a-z]*[-/., ]+(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*[-/. ]+(\d\d?)[-/, ]+(\d{4}|\d\d)$/;
/** A spreadsheet's count of days, which shows when a cell has lost its format. */
const SERIAL = /^([3-6]\d{4})([.,]\d+)?$/;

/** The calendar date as it is written, whatever time or zone follows it. */
export function readDate(cell: string, order: DateOrder): Day | undefined {
  const text = keyword(cell).replace(WEEKDAY, "").replace(TIME, "");

  const yearFirst = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  if (yearFirst) return dayFrom(yearFirst[1], yearFirst[2], yearFirst[3]);

  const dayFirst = DAY_THEN_NAME.exec(text) ?? (order === "dayFirst" && YEAR_LAST.exec(text));
  if (dayFirst) return dayFrom(dayFirst[3], dayFirst[2], dayFirst[1]);

  const monthFirst = NAME_THEN_DAY.exec(text) ?? YEAR_LAST.exec(text);
  if (monthFirst) return dayFrom(monthFirst[3], monthFirst[1], monthFirst[2]);

  const serial = SERIAL.exec(text);
  if (!serial) return undefined;
  return new Date(Date.UTC(1899, 11, 30 + Number(serial[1]))).toISOString().slice(0, 10);
}

function dayFrom(year = "", month = "", day = ""): Day | undefined {
  const monthNumber = MONTHS.includes(month) ? String(MONTHS.indexOf(month) + 1) : month;
  const date = `${year.padStart(4, "20")}-${monthNumber.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return /^(19|20)/.test(date) && daySchema.safeParse(date).success ? date : undefined;
}

/** The order that a file's own dates prove, if they do, and the best date to ask about if not. */
export function findDateOrder(cells: string[]): { order?: DateOrder; example: string } {
  const telling = cells.filter(
    (cell) => readDate(cell, "dayFirst") !== readDate(cell, "monthFirst"),
  );
  const twoWay = telling.find((cell) => dateOrders.every((order) => readDate(cell, order)));
  const fitting = dateOrders.filter((order) => telling.every((cell) => readDate(cell, order)));
  const settled = telling.length === 0 || fitting.length === 1;
  return { order: settled ? fitting[0] : undefined, example: twoWay ?? telling[0] ?? "" };
}
