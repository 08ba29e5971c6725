import { useRef, useState } from 'react';
import { FileError } from '../../fileFormats/fileError';
import { useStores } from '../../stores/StoresContext';
import { yieldToRenderer } from '../../stores/transfer/yieldToRenderer';
import { useTranslator } from '../../translations/TranslatorContext';

interface ShareTask<TaskId> {
  runningTaskId: TaskId | null;
  /** Ignored while another task runs, because the system allows one share sheet at a time. */
  runTask(taskId: TaskId, share: () => Promise<void>): Promise<void>;
}

function isOverLimit(error: unknown): boolean {
  return error instanceof FileError && (error.reason === 'tooLarge' || error.reason === 'tooManyEvents');
}

/** The progress of building and sharing one export. A failure shows a toast. */
export function useShareTask<TaskId extends string>(): ShareTask<TaskId> {
  const { toast } = useStores();
  const { translate } = useTranslator();
  const [runningTaskId, setRunningTaskId] = useState<TaskId | null>(null);
  const isRunning = useRef(false);

  async function runTask(taskId: TaskId, share: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningTaskId(taskId);
    try {
      await yieldToRenderer();
      await share();
    } catch (error) {
      toast
        .getState()
        .showToast(translate(isOverLimit(error) ? 'sharing.tooLargeToShare' : 'sharing.failed'), 'danger');
    }
    isRunning.current = false;
    setRunningTaskId(null);
  }

  return { runningTaskId, runTask };
}
