export const settings = {
  settings: {
    you: "You",
    water: "Water",
    units: "Units",
    unitSystems: { metric: "Metric", imperial: "Imperial" },
  },
};
