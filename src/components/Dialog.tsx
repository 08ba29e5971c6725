import { useContext, useEffect, useState, type ReactElement } from 'react';
import { DialogFrame, type DialogFrameProps } from './DialogFrame';
import { RequestCloseContext } from './DialogActions';
import { DiscardDialog } from './DiscardDialog';
import { SwipeBackContext } from './SwipeBackContext';

interface DialogProps extends DialogFrameProps {
  /** True while closing would lose something that the user entered. */
  hasChanges?: boolean;
}

/** While `hasChanges`, the close button, Cancel, the backdrop and Android's back button ask before `onClose`. */
export function Dialog({ hasChanges = false, onClose, actions, ...frameProps }: DialogProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const requestClose = hasChanges ? () => setIsAsking(true) : onClose;

  // The back swipe would close the screen under the dialog without asking.
  const setSwipeBackEnabled = useContext(SwipeBackContext);
  useEffect(() => {
    if (!hasChanges) return undefined;
    setSwipeBackEnabled(false);
    return () => setSwipeBackEnabled(true);
  }, [hasChanges, setSwipeBackEnabled]);

  return (
    <>
      <DialogFrame
        {...frameProps}
        onClose={requestClose}
        actions={
          actions && (
            <RequestCloseContext value={hasChanges ? requestClose : null}>{actions}</RequestCloseContext>
          )
        }
      />
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setIsAsking(false)} />}
    </>
  );
}
