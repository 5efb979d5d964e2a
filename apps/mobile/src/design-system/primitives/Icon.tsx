import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";

import { type Ink, inkColour } from "../theme/ink";
import { useColours } from "../theme/useTheme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** For a colour that is data, such as a piece's own. Wins over `ink`. */
  colour?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 22, ink = "soft", colour }: IconProps) {
  const colours = useColours();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colour ?? inkColour(colours, ink)}
    />
  );
}
