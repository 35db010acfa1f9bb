import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { colors } from "@/constants/theme";

const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};
const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(""));
const nameOf = (node) => node.props["aria-label"] ?? node.props.accessibilityLabel ?? textOf(node);
const hostViews = () => screen.UNSAFE_root.findAll((node) => typeof node.type === "string");

/** These have a role of their own on the phone. */
const nativeControls = ["TextInput", "RCTSwitch", "RNCSlider"];

/** The controls on screen that a screen reader could not introduce. */
export function controlsWithoutRoleOrName() {
  return hostViews()
    .filter(
      (node) =>
        (node.props.onClick || nativeControls.includes(node.type)) &&
        !isHiddenFromAccessibility(node),
    )
    .map((node) => ({
      role:
        node.props.role ??
        node.props.accessibilityRole ??
        nativeControls.find((type) => type === node.type),
      name: nameOf(node),
    }))
    .filter(({ role, name }) => !role || !name);
}

/** The texts on screen that fall short of 4.5:1 against what is behind them. */
export function faintTexts() {
  return hostViews()
    .filter((node) => node.type === "Text" && textOf(node).trim() !== "")
    .map((node) => ({
      text: textOf(node),
      ratio: contrast(
        nearest(node, "color") ?? "#000000",
        nearest(node, "backgroundColor") ?? colors.page,
      ),
    }))
    .filter(({ ratio }) => !(ratio >= 4.5));
}

function nearest(node, property) {
  if (!node) return undefined;
  const value = typeof node.type === "string" ? styleOf(node)[property] : undefined;
  return value && value !== "transparent" ? value : nearest(node.parent, property);
}

/** WCAG's contrast ratio of two `#RRGGBB` colours. */
export function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}
