import { colors } from "@/constants/theme";

const TAP_SLOP = 12;

/** A browser ends a mouse drag with a click. On a phone, a swipe is never also a tap. */
export function treatMouseAsFinger(): void {
  let startX = 0;
  addEventListener("pointerdown", (event) => (startX = event.clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const byPointer = event.detail > 0;
      if (byPointer && Math.abs(event.clientX - startX) > TAP_SLOP) event.stopPropagation();
    },
    { capture: true },
  );
}

/** react-native-web paints a switch's thumb teal while it is on, where a phone keeps `thumbColor`. */
export function keepThumbColor(): void {
  const style = document.head.appendChild(document.createElement("style"));
  style.textContent = `[style*="rgb(0, 150, 136)"] { background-color: ${colors.text} !important }`;
}
