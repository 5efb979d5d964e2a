import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import {
  BackHeader,
  Button,
  contentStyles,
  Icon,
  Notice,
  Row,
  Screen,
  ScreenScroll,
  space,
  Text,
} from "@/design-system";
import type { ScreenProps } from "@/navigation/routes";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";
import { useOpenSystemSettings } from "@/shared/settings/useOpenSystemSettings";
import { strings as shared } from "@/shared/strings";

import { PhotoGuide } from "../components/PhotoGuide";
import { PhotoPreview } from "../components/PhotoPreview";
import { Waiting } from "../components/Waiting";
import { useCreateLook } from "../hooks/useLook";
import { type Problem, usePhotoAnalysis } from "../hooks/usePhotoAnalysis";
import { strings } from "../strings";

export function PhotoPickerScreen({ navigation, route }: ScreenProps<"PhotoPicker">) {
  const { mode } = route.params;
  const words = strings.modes[mode];
  const isOnline = useFlag(useServices().online);
  const createLook = useCreateLook();
  const { isWorking, problem, photo, pick, retry, cancel } = usePhotoAnalysis(mode, (analysis) =>
    navigation.replace("Results", { id: createLook(mode, analysis) })
  );

  const actions = (
    <View style={styles.actions}>
      {retry && (
        <Button label={strings.picker.retry} icon="refresh" disabled={!isOnline} onPress={retry} />
      )}
      <Button
        label={strings.picker.camera}
        icon="camera-outline"
        kind={retry ? "outlined" : "filled"}
        disabled={!isOnline}
        onPress={() => pick("camera")}
      />
      <Button
        label={strings.picker.library}
        icon="image-outline"
        kind="outlined"
        disabled={!isOnline}
        onPress={() => pick("library")}
      />
    </View>
  );

  return (
    <Screen header={<BackHeader title={words.name} />}>
      <ScreenScroll contentContainerStyle={[contentStyles.sections, styles.page]}>
        {isWorking || photo ? (
          <PhotoPreview photo={photo} />
        ) : (
          <>
            <View style={styles.intro}>
              <Text variant="title" role="heading" aria-level={2}>
                {words.title}
              </Text>
              <Text ink="soft">{words.promise}</Text>
            </View>
            <PhotoGuide mode={mode} />
          </>
        )}
        {isWorking ? (
          <>
            <Waiting mode={mode} />
            <Button label={strings.picker.cancel} kind="grey" onPress={cancel} />
          </>
        ) : (
          <>
            {problem && <ProblemNotice problem={problem} />}
            {!isOnline && (
              <Notice tone="warning" icon="cloud-off-outline" message={shared.needsConnection} />
            )}
            {actions}
          </>
        )}
        <Row>
          <Icon name="lock-outline" size={18} />
          <Text variant="caption" ink="soft">
            {strings.picker.privacy}
          </Text>
        </Row>
      </ScreenScroll>
    </Screen>
  );
}

interface ProblemNoticeProps {
  problem: Problem;
}

function ProblemNotice({ problem }: ProblemNoticeProps) {
  const openSettings = useOpenSystemSettings();
  const message = strings.picker[problem];
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Notice tone="danger" icon="alert-circle-outline" message={message}>
      {problem === "denied" && (
        <Button size="small" label={strings.picker.openSettings} onPress={openSettings} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg },
  intro: { gap: space.xs },
  actions: { gap: space.sm },
});
