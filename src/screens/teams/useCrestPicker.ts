import { useEffect, useState } from 'react';
import { useAdapters } from '../../components/AdaptersContext';
import { useStores } from '../../stores/StoresContext';

interface CrestPicker {
  status: 'idle' | 'picking' | 'refused' | 'failed';
  pickCrest: () => Promise<void>;
}

/** Stores each picked image as a crest file. On unmount it deletes those that no saved team uses. */
export function useCrestPicker(onPicked: (crestFileName: string) => void): CrestPicker {
  const { pickers } = useAdapters();
  const { addCrest, releaseCrests } = useStores().teams.getState();
  const [status, setStatus] = useState<CrestPicker['status']>('idle');
  const [pickedFileNames] = useState(() => new Set<string>());
  useEffect(() => () => void releaseCrests([...pickedFileNames]), [releaseCrests, pickedFileNames]);

  async function pickCrest(): Promise<void> {
    setStatus('picking');
    try {
      const result = await pickers.pickCrest();
      if (result.status === 'picked') {
        const fileName = await addCrest(result.pngBytes);
        pickedFileNames.add(fileName);
        onPicked(fileName);
      }
      setStatus(result.status === 'refused' ? 'refused' : 'idle');
    } catch {
      setStatus('failed');
    }
  }

  return { status, pickCrest };
}
