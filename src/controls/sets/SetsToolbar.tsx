import type { ReactElement } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ControlToolbar, SwapColumnsTool, ToolButton } from '../parts/ControlToolbar';
import { LabelledActionButton } from './LabelledActionButton';

interface SetsToolbarProps {
  hasLet: boolean;
  onChangeServe: () => void;
}

export function SetsToolbar({ hasLet, onChangeServe }: SetsToolbarProps): ReactElement {
  const { translate } = useTranslator();
  const { sportId } = useControlSession().match;
  return (
    <ControlToolbar>
      <ToolButton
        icon={getServeIcon(sportId)}
        label={translate('rallySets.control.serve')}
        onPress={onChangeServe}
        testID="serve-button"
      />
      <SwapColumnsTool />
      {hasLet && (
        <LabelledActionButton
          variant="tool"
          action={{ type: 'let' }}
          icon="replay"
          labelKey="rallySets.event.let"
          testID="let-button"
        />
      )}
    </ControlToolbar>
  );
}
