import { countOf, yearsAfter } from '@sealpost/conditions';
import { ChipGroup } from '@/components/kit';

const YEARS = [1, 5, 10, 18];

/** One-tap dates, years from today. */
export function DateJumps({
  today,
  ...choice
}: {
  today: string;
  value: string;
  onChange: (date: string) => void;
}) {
  const options = YEARS.map((years) => ({
    value: yearsAfter(today, years),
    label: `In ${countOf(years, 'year')}`,
  }));
  return <ChipGroup label="Years from today" options={options} fill {...choice} />;
}
