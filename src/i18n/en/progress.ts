export const progress = {
  breakdown: {
    title: "Nutrition breakdown",
    share: "Share of calories",
    targets: "Against your targets",
    references: "Against reference amounts",
    lacking_one: "{{count}} entry has no figure for this",
    lacking_other: "{{count}} entries have no figure for this",
  },
  weight: {
    add: "Add weight",
    weight: "Weight",
    latest: "Latest: {{weight}}",
    none: "None yet",
    replaces: "This replaces that day's {{weight}}.",
    saved: "{{weight}} saved",
  },
};
