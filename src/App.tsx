import "../global.css";

import { preventAutoHideAsync } from "expo-splash-screen";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";

import { ToastHost } from "./components/feedback/ToastHost";
import { ErrorFallback } from "./components/states/ErrorFallback";
import { useStartup } from "./hooks/useStartup";
import type { Services } from "./interfaces/Services";
import { NotebookContext, ServicesContext } from "./provider/appContexts";
import { BackgroundServicesProvider } from "./provider/BackgroundServicesProvider";
import { DialogProvider } from "./provider/DialogProvider";
import { SettingsProvider } from "./provider/SettingsProvider";
import { ThemeProvider } from "./provider/ThemeProvider";
import { RootNavigator } from "./routes/RootNavigator";
import { LockGate } from "./screens/lock/LockGate";
import { StartupErrorScreen } from "./screens/startup/StartupErrorScreen";

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const { startup, retryStartup } = useStartup(services);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {startup.status === "failed" && (
              <ThemeProvider theme="system">
                <StartupErrorScreen error={startup.error} onRetry={retryStartup} />
              </ThemeProvider>
            )}
            {startup.status === "ready" && (
              <NotebookContext value={startup.runtime.notebook}>
                <StoreProvider store={startup.runtime.store}>
                  <BackgroundServicesProvider services={startup.runtime.backgroundServices}>
                    <SettingsProvider>
                      <ErrorBoundary FallbackComponent={ErrorFallback}>
                        <LockGate>
                          <DialogProvider>
                            <RootNavigator />
                            <ToastHost />
                          </DialogProvider>
                        </LockGate>
                      </ErrorBoundary>
                    </SettingsProvider>
                  </BackgroundServicesProvider>
                </StoreProvider>
              </NotebookContext>
            )}
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
