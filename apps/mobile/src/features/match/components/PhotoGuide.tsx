import type { PhotoMode } from "@antique-show/types";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { radius, space, Text, themedStyles, useColours } from "@/design-system";

import { strings } from "../strings";

/** Line drawings on a 240 by 200 sheet: what to photograph, and in `finds` what comes of it. */
const DRAWINGS: Record<PhotoMode, { subject: string; finds: string }> = {
  style: {
    subject:
      "M104 26v16c-7 12-2 28 2 42-12 24-24 60-31 96 28 13 62 13 90 0-7-36-19-72-31-96 4-14 9-30 2-42" +
      "V26M104 42q8 2 16 14 8-12 16-14M106 84q14 4 28 0M104 91q16 4 32 0M112 104l-11 72M129 104l9 54",
    finds:
      "M22 44c0 22 9 36 20 42 11-6 20-20 20-42M42 86l-7 10 7 11 7-11z" +
      "M186 44q16-12 32 0-4 14-16 20-12-6-16-20zM202 64l-14 30 10-3 4-14 8 20 7-8z" +
      "M186 142h36l5 30h-46zM194 142c0-20 20-20 20 0M200 152h8",
  },
  room: {
    subject:
      "M70 124v-18q0-12 12-12h76q12 0 12 12v18M60 164v-32q0-8 9-8t9 8v10h84v-10q0-8 9-8t9 8v32z" +
      "M120 98v44M70 164v12M170 164v12M12 176h216",
    finds:
      "M96 30h48v44H96zM102 66l12-16 10 10 6-6 8 12M22 62h22l8 28H14zM33 90v86" +
      "M200 176c-12-18-2-26 2-34v-8h10v8c4 8 14 16 2 34M207 134v-24M207 124l-10-12M207 120l10-14",
  },
  visual: {
    subject:
      "M92 106V52q28-20 56 0v54M106 106V46M120 106V42M134 106V46M84 106h72v12H84z" +
      "M92 118l-6 50M148 118l6 50M89 146h62",
    finds: "M48 48V22h26M166 22h26v26M192 156v26h-26M74 182H48v-26",
  },
};

interface PhotoGuideProps {
  mode: PhotoMode;
}

/** The system's camera can carry no overlay, so the framing is shown beforehand. */
export function PhotoGuide({ mode }: PhotoGuideProps) {
  const styles = useStyles();
  const { brand, accentFill } = useColours();
  const { subject, finds } = DRAWINGS[mode];
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.drawing}>
        <Svg
          viewBox="0 0 240 200"
          width="100%"
          height="100%"
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
          style={styles.sheet}
        >
          <Path d={subject} stroke={brand} />
          <Path d={finds} stroke={accentFill} />
        </Svg>
      </View>
      <Text variant="caption" ink="soft" centred>
        {strings.modes[mode].tip}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    flexGrow: 1,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.xl,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colours.brand,
    backgroundColor: colours.surface,
  },
  drawing: { flexGrow: 1, minHeight: 110 },
  sheet: { position: "absolute" },
}));
