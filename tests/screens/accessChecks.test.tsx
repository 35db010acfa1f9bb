import { render } from "@testing-library/react-native";
import { Pressable, Text, TextInput } from "react-native";
import { colors } from "@/constants/theme";
import { contrast, controlsWithoutRoleOrName, faintTexts } from "@/tests/support/access";

it.each([
  ["a button without a name", () => <Pressable role="button" onPress={() => {}} />],
  ["a button without a role", () => <Pressable aria-label="Save" onPress={() => {}} />],
  ["a field without a name", () => <TextInput />],
])("notices %s", (_, Control) => {
  render(<Control />);
  expect(controlsWithoutRoleOrName()).toHaveLength(1);
});

it("notices grey text on the dark page", () => {
  render(<Text style={{ color: "#6B6B6B" }}>Faint</Text>);
  expect(faintTexts()).toMatchObject([{ text: "Faint" }]);
});

it("holds for the text over the water's wave, which is drawn and so has no background colour", () => {
  expect(contrast(colors.text, colors.waterDeep)).toBeGreaterThanOrEqual(4.5);
});
