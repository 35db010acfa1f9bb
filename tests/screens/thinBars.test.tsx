import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import ThinBars from "@/src/components/progress/ThinBars";

it("stacks each series on the one before it, to scale", () => {
  const plot = { width: 20, height: 100, max: 200, dayWidth: 10, barWidth: 6 };
  const series = [
    { color: "protein", values: [100, 50] },
    { color: "fat", values: [20, 40] },
  ];
  render(<ThinBars plot={plot} series={series} />);
  expect(screen.UNSAFE_getAllByType(Path).map((path) => path.props.d)).toEqual([
    "M5 100v-50 M15 100v-25",
    "M5 50v-10 M15 75v-20",
  ]);
});
