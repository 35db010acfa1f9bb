it("picks singular and plural without Intl.PluralRules, which Hermes lacks", () => {
  Reflect.deleteProperty(Intl, "PluralRules");
  const { t } = jest.requireActual("@/src/i18n");
  expect([1, 2].map((count) => t("copy.done", { count, day: "today" }))).toEqual([
    "1 entry copied to today",
    "2 entries copied to today",
  ]);
});
