/** Has gifted-charts draw the data alone. Its own labels have no limit on their text size. */
export const withoutAxes = {
  hideAxesAndRules: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  disableScroll: true,
};
