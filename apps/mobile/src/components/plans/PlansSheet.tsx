import { lazy, Suspense } from 'react';
import { Sheet } from '@/components/kit';
import { useWideWindow } from '@/hooks/useWideWindow';
import { hidePlans } from '@/store/prompts';
import { PlanOffers } from './PlanOffers';

const TITLE = 'Plans';

function PlainSheet({ title }: { title: string }) {
  return (
    <Sheet title={title} onClose={hidePlans}>
      <PlanOffers onChanged={hidePlans} />
    </Sheet>
  );
}

// Its libraries would be a fifth of the web app's first load. With no connection to fetch them, it cannot be dragged.
const DraggableSheet = lazy(() => import('./DraggableSheet').catch(() => ({ default: PlainSheet })));

export function PlansSheet() {
  return (
    <Suspense>{useWideWindow() ? <PlainSheet title={TITLE} /> : <DraggableSheet title={TITLE} />}</Suspense>
  );
}
