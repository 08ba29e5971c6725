import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { MaxFontScaleContext } from '../../components/fontScale';
import { Notice } from '../../components/Notice';
import { sharedStyles } from '../../components/sharedStyles';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { colors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** A taller banner would push Control's buttons off a small phone. */
const MAX_FONT_SCALE = 1.15;

interface Status {
  tone: 'danger' | 'warning';
  message: string;
  actionLabel: string;
  onAction: () => void;
  testID: string;
}

/** The most urgent of: a failed save, a changed device clock, and unreadable records. */
function useStatus(): Status | null {
  const { translate } = useTranslator();
  const { saveQueue, clockMonitor, unreadableData } = useStores();
  const hasSaveFailed = useAppStore('storageStatus', (state) => state.hasSaveFailed);
  const unreadableKeys = useAppStore('storageStatus', (state) => state.unreadableKeys);
  const dismissedKeys = useAppStore('unreadableData', (state) => state.dismissedKeys);
  const hasDeviceClockChanged = useAppStore('clockMonitor', (state) => state.hasDeviceClockChanged);
  if (hasSaveFailed) {
    return {
      tone: 'danger',
      message: translate('common.status.saveFailed'),
      actionLabel: translate('common.retry'),
      onAction: () => void saveQueue.flush(),
      testID: 'save-error',
    };
  }
  const warning = { tone: 'warning', actionLabel: translate('common.ok') } as const;
  if (hasDeviceClockChanged) {
    return {
      ...warning,
      message: translate('common.status.clockChanged'),
      onAction: clockMonitor.getState().dismissClockWarning,
      testID: 'clock-warning',
    };
  }
  if (unreadableKeys.some((key) => !dismissedKeys.includes(key))) {
    return {
      ...warning,
      message: translate('common.status.unreadable'),
      onAction: unreadableData.getState().dismissWarning,
      testID: 'unreadable-warning',
    };
  }
  return null;
}

/** Puts the current status above `children`, on every screen, until it is resolved. */
export function StatusBanner({ children }: { children: ReactNode }): ReactElement {
  const status = useStatus();
  const insets = useSafeAreaInsets();
  return (
    <View style={sharedStyles.fill}>
      {status && (
        <View
          style={[
            styles.banner,
            {
              paddingTop: insets.top + spacing.xs,
              paddingHorizontal: Math.max(insets.left, insets.right, spacing.xs),
            },
          ]}
        >
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <Notice
              tone={status.tone}
              message={status.message}
              testID={status.testID}
              action={
                <Button
                  variant="text"
                  label={status.actionLabel}
                  onPress={status.onAction}
                  testID={`${status.testID}-button`}
                />
              }
            />
          </MaxFontScaleContext>
        </View>
      )}
      <SafeAreaInsetsContext value={status ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: spacing.xs, backgroundColor: colors.black } });
