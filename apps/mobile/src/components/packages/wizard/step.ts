import type { PackagePlan, PlannedPackage } from '@sealpost/client';

export interface StepProps {
  plan: PackagePlan;
  /** What the plan makes as it stands. */
  packages: PlannedPackage[];
  change: (edit: (plan: PackagePlan) => PackagePlan) => void;
}
