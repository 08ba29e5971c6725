import { useState, type ReactElement } from 'react';
import { HeaderButton } from '../components/HeaderButton';
import { ConnectTvDialog } from '../modals/ConnectTvDialog';
import { useAppStore } from '../stores/StoresContext';
import { darkColors } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';

/** The TV and fullscreen buttons of a screen that has a board. */
export function BoardHeaderActions({ onEnterFullscreen }: { onEnterFullscreen: () => void }): ReactElement {
  const { translate } = useTranslator();
  const isConnected = useAppStore('display', (state) => state.isConnected);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const tvLabel = translate(isConnected ? 'control.tv.on' : 'control.tv.title');
  return (
    <>
      <HeaderButton
        icon="television"
        iconColor={isConnected ? darkColors.connected : undefined}
        label={isConnected ? tvLabel : undefined}
        accessibilityLabel={tvLabel}
        onPress={() => setIsDialogOpen(true)}
        testID="tv-button"
      />
      <HeaderButton
        icon="fullscreen"
        accessibilityLabel={translate('control.fullscreen.enter')}
        onPress={onEnterFullscreen}
        testID="fullscreen-button"
      />
      {isDialogOpen && <ConnectTvDialog isConnected={isConnected} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
