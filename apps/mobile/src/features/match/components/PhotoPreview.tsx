import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { radius, themedStyles } from "@/design-system";
import type { Photo } from "@/services/photos/photos";

import { strings } from "../strings";

interface PhotoPreviewProps {
  /** Undefined while it is being prepared. */
  photo: Photo | undefined;
}

export function PhotoPreview({ photo }: PhotoPreviewProps) {
  return (
    <View style={useStyles().frame}>
      {photo && (
        <Image
          source={photo}
          accessibilityLabel={strings.picker.yourPhoto}
          // The image cache would keep a copy.
          cachePolicy="none"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    overflow: "hidden",
    borderRadius: radius.xl,
    backgroundColor: colours.inset,
  },
}));
