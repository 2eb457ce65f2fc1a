import {useState} from 'react';

import {useServices} from '../core/services/ServicesContext';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {createScanFilter} from '../scanner/scanFilter';
import {usePacks} from './cabinetHooks';
import {type StoredPack} from './cabinetRepository';
import {createScanSession, type Scan, type ScanOutcome} from './scanSession';

type CabinetScan = {
  /** The packs that were added on this screen, the latest first. */
  packs: StoredPack[];
  lastOutcome: ScanOutcome | null;
  /** For the camera, which reports a code in every frame. */
  handleScan: (text: string) => void;
  /** Adds a further pack with a code that was already scanned. */
  addOtherPack: (text: string) => void;
  /** Makes one pack of the last two codes. */
  mergePair: () => void;
};

export const useCabinetScan = (): CabinetScan => {
  const services = useServices();
  const [scanFilter] = useState(createScanFilter);
  const [session] = useState(() => createScanSession(services));
  const [packIds, setPackIds] = useState<string[]>([]);
  const [lastOutcome, setLastOutcome] = useState<ScanOutcome | null>(null);
  const {data: storedPacks = []} = usePacks();

  const showOutcome = (outcome: ScanOutcome | null): void => {
    setLastOutcome(current => outcome ?? current);
    if (outcome?.kind === 'added') {
      setPackIds(current => [...new Set([outcome.packId, ...current])]);
    }
  };
  const scanning = usePersonalMutation((_services, scan: Scan) =>
    session.addScan(scan).then(showOutcome),
  );
  const merging = usePersonalMutation((_services, _input: void) =>
    session.mergePair().then(showOutcome),
  );

  return {
    packs: packIds.flatMap(packId => storedPacks.find(({id}) => id === packId) ?? []),
    lastOutcome,
    handleScan: text => {
      if (scanFilter.acceptScan(text, services.clock.getCurrentTime())) {
        scanning.mutate({text});
      } else if (session.isFirstOfPair(text)) {
        // The earlier code stayed in view while the later one appeared, so both are on one pack.
        merging.mutate();
      }
    },
    addOtherPack: text => scanning.mutate({text, isOtherPack: true}),
    mergePair: () => merging.mutate(),
  };
};
