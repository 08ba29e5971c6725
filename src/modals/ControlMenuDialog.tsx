import type { ReactElement } from 'react';
import { Dialog } from '../components/Dialog';
import { MenuRow } from '../components/MenuRow';
import { SwitchRow } from '../components/SwitchRow';
import type { ControlDef } from '../controls/controlDef';
import type { Settings } from '../storage/settings';
import { useTranslator } from '../translations/TranslatorContext';

const SWITCH_NAMES = ['followEnds', 'tapToScore', 'sound'] as const;

interface ControlMenuDialogProps {
  controlDef: ControlDef;
  settings: Settings;
  onChangeSettings: (changes: Partial<Settings>) => void;
  /** Absent for a board without a score to set. */
  onSetScore?: () => void;
  onSwapColumns: () => void;
  onEndMatch: () => void;
  onClose: () => void;
}

/** Control's More menu. */
export function ControlMenuDialog({
  controlDef,
  settings,
  onChangeSettings,
  onSetScore,
  onSwapColumns,
  onEndMatch,
  onClose,
}: ControlMenuDialogProps): ReactElement {
  const { translate } = useTranslator();
  const isOffered = {
    followEnds: controlDef.areEndsSwapped !== undefined,
    tapToScore: controlDef.getTapAction !== undefined,
    sound: true,
  };
  return (
    <Dialog title={translate('control.more')} onClose={onClose} testID="control-menu">
      {onSetScore && (
        <MenuRow
          icon="scoreboard-outline"
          title={translate('control.setScore.title')}
          caption={translate('control.menu.setScoreCaption')}
          onPress={onSetScore}
          testID="menu-set-score"
        />
      )}
      {controlDef.hasSideColumns && (
        <MenuRow
          icon="swap-horizontal"
          title={translate('control.menu.swap')}
          caption={translate('control.menu.swapCaption')}
          onPress={onSwapColumns}
          testID="menu-swap-columns"
        />
      )}
      <MenuRow
        icon="flag-checkered"
        title={translate('control.endMatch')}
        caption={translate('control.menu.endCaption')}
        onPress={onEndMatch}
        testID="menu-end-match"
      />
      {SWITCH_NAMES.filter((name) => isOffered[name]).map((name) => (
        <SwitchRow
          key={name}
          title={translate(`control.menu.${name}`)}
          caption={translate(`control.menu.${name}Caption`)}
          value={settings[name]}
          onChange={(value) => onChangeSettings({ [name]: value })}
          testID={`menu-${name}-switch`}
        />
      ))}
    </Dialog>
  );
}
