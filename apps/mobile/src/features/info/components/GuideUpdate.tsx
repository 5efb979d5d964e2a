import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Card, Notice, Row, showToast, Text } from "@/design-system";
import { useCatalogue } from "@/shared/catalogue/useCatalogue";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";

export function GuideUpdate() {
  const { updatedAt } = useGuide();
  const { download, refresh } = useCatalogue();
  // The checks that the app makes by itself fail quietly.
  const [wasAsked, setAsked] = useState(false);

  async function refreshNow() {
    setAsked(true);
    if ((await refresh.refetch()).isSuccess) {
      showToast(strings.upToDate);
    }
  }

  return (
    <Card>
      <Row spread wrap>
        <View style={styles.words}>
          <Text variant="subheading">{strings.updated}</Text>
          <Text variant="caption" ink="soft">
            {dayjs(updatedAt).format("D MMM YYYY, h:mm a")}
          </Text>
        </View>
        <Button
          kind="tinted"
          size="small"
          icon="refresh"
          label={strings.refresh}
          busy={wasAsked && refresh.isFetching}
          onPress={() => void refreshNow()}
        />
      </Row>
      {wasAsked && refresh.isError && !refresh.isFetching && (
        <Notice tone="danger" icon="cloud-off-outline" message={strings.refreshFailed} />
      )}
      {download?.cached === false && <Notice tone="warning" message={strings.notCached} />}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
