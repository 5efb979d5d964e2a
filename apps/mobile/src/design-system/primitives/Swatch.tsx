import { View } from "react-native";

import { radius } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";

interface SwatchProps {
  colour: string;
  size?: number;
}

export function Swatch({ colour, size = 16 }: SwatchProps) {
  const styles = useStyles();
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: colour }]} />;
}

const useStyles = themedStyles((colours) => ({
  swatch: { borderRadius: radius.full, borderWidth: 1, borderColor: colours.outline },
}));
