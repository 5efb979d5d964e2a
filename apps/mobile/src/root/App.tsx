import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmProvider, fontFiles, themedStyles, ToastHost } from "@/design-system";
import { RootNavigator } from "@/navigation/RootNavigator";
import { type Services, ServicesContext } from "@/services/services";
import { SettingsProvider } from "@/shared/settings/useSettings";

import { CatalogueGate } from "./CatalogueGate";
import { LaunchFailure } from "./LaunchFailure";
import { QueryProvider } from "./QueryProvider";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const styles = useStyles();
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {(fontsLoaded || fontError) && (
            <ErrorBoundary FallbackComponent={LaunchFailure}>
              <ServicesContext value={services}>
                <QueryProvider>
                  <ConfirmProvider>
                    <CatalogueGate>
                      <SettingsProvider>
                        <RootNavigator />
                      </SettingsProvider>
                    </CatalogueGate>
                  </ConfirmProvider>
                </QueryProvider>
              </ServicesContext>
            </ErrorBoundary>
          )}
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colours) => ({
  root: { flex: 1, backgroundColor: colours.page },
}));
