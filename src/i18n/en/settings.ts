export const settings = {
  settings: {
    you: "You",
    water: "Water and movement",
    units: "Units",
    unitSystems: { metric: "Metric", imperial: "Imperial" },
  },
};
