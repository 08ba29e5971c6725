import type { ReactElement, ReactNode } from 'react';
import { getServeIcon } from '../../components/serveIcon';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlSession } from '../ControlContext';
import { ControlToolbar, SwapColumnsTool, ToolButton } from '../parts/ControlToolbar';
import { LabelledActionButton } from './LabelledActionButton';

interface SetsToolbarProps {
  /** The third tool. */
  children: ReactNode;
  onChangeServe: () => void;
}

export function LetTool(): ReactElement {
  return (
    <LabelledActionButton
      variant="tool"
      action={{ type: 'let' }}
      icon="replay"
      labelKey="rallySets.event.let"
      testID="let-button"
    />
  );
}

export function SetsToolbar({ children, onChangeServe }: SetsToolbarProps): ReactElement {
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
      {children}
    </ControlToolbar>
  );
}
