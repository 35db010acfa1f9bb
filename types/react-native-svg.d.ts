import "react-native-svg";

// Phosphor's icon sources, which are imported one by one, pass this prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}
