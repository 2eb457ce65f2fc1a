import type {DoseUnit} from '../../../features/medications/medication';

export type PhaseFieldsProps<KindPhase> = {
  phase: KindPhase;
  unit: DoseUnit;
  /** `path` is relative to the phase, such as `intakeTimes.0.amount`. */
  getError: (path: string) => string | undefined;
  onChange: (phase: KindPhase) => void;
};
