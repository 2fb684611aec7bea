import {
  makesOneEach,
  packagesOf,
  stepsOf,
  withTemplate,
  type PackagePlan,
  type PlanStep,
} from '@sealpost/client';
import { useMemo, useState } from 'react';
import { Button, goBack, Notice, Screen, useObjection } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { useItems } from '@/hooks/useItems';
import { useNow } from '@/hooks/useNow';
import { usePackagePlan } from '@/hooks/usePackagePlan';
import { firstErrorIn } from '../fields/WordFields';
import { PlanReview } from './PlanReview';
import { StepHeading } from './StepHeading';
import { TemplateStep } from './TemplateStep';
import { WhatStep } from './WhatStep';
import { WhenStep } from './WhenStep';
import { WhoStep } from './WhoStep';

function wordsFor(step: PlanStep, plan: PackagePlan, count: number): { title: string; message?: string } {
  switch (step) {
    case 'template':
      return {
        title: 'What’s the occasion?',
        message: 'You can change anything later.',
      };
    case 'who':
      return {
        title: plan.source ? 'Who is the copy for?' : 'Who is it for?',
        message: makesOneEach(plan)
          ? 'Each of them gets a package of their own, on their own birthday.'
          : 'They need no app and no account, only an email address.',
      };
    case 'what':
      if (plan.template === 'birthdays' && !plan.source)
        return {
          title: 'A letter for each birthday',
          message: `Write one${count > 1 ? ' for each of them' : ''} now. The rest can follow after you activate.`,
        };
      return {
        title: 'What goes inside?',
        message: count > 1 ? 'Some things can be for all of them, and some for one alone.' : undefined,
      };
    case 'when':
      return {
        title: 'Choose its moment',
        message: plan.template === 'blank' ? undefined : 'Tap a condition to change it.',
      };
    case 'review':
      return { title: 'One last look', message: 'Nothing is sent until you activate.' };
  }
}

export function Wizard() {
  const { plan, change, discard, leave } = usePackagePlan();
  const people = useContents((contents) => contents.people);
  const peopleById = useContents((contents) => contents.peopleById);
  const { itemsById } = useItems();
  const now = useNow();
  const [insisted, setInsisted] = useState(false);
  const packages = useMemo(
    () => packagesOf(plan, { people, peopleById, itemsById }, now),
    [plan, people, peopleById, itemsById, now],
  );

  const steps = stepsOf(plan);
  // Everyone in a plan that was left for a while may have been deleted since.
  const step = packages.length === 0 && plan.step !== 'template' ? 'who' : plan.step;
  const position = steps.indexOf(step);
  const isDetour = position < 0 && step !== 'template';
  const following = isDetour || plan.reviewed ? 'review' : (steps[position + 1] ?? 'review');
  const timed = packages.find(({ part }) => part === plan.whenPart) ?? packages[0];
  const goTo = (next: PlanStep) => change((before) => ({ ...before, step: next }));

  function back() {
    const previous = isDetour ? 'review' : (steps[position - 1] ?? (plan.source ? undefined : 'template'));
    if (previous && step !== 'template') {
      return change((before) => ({ ...before, step: previous, reviewed: false }));
    }
    leave();
    goBack();
  }

  const objects = useObjection(step === 'what' ? packages.map(firstErrorIn).find(Boolean) : undefined);

  function next() {
    if (packages.length === 0) return setInsisted(true);
    if (!objects()) goTo(following);
  }

  const heading = (
    <StepHeading
      {...wordsFor(step, plan, packages.length)}
      step={position < 0 ? undefined : { number: position + 1, of: steps.length }}
    />
  );
  const shared = { plan, packages, change };
  if (step === 'review') return <PlanReview {...shared} heading={heading} onBack={back} onSaved={discard} />;

  return (
    <Screen
      key={step}
      title={step === 'when' && timed && packages.length > 1 ? timed.name : 'New package'}
      back={back}
      footer={
        step !== 'template' && <Button label={following === 'review' ? 'Review' : 'Next'} onPress={next} />
      }
    >
      {heading}
      {step === 'template' && (
        <TemplateStep onChoose={(id) => change((before) => ({ ...withTemplate(before, id), step: 'who' }))} />
      )}
      {step === 'who' && insisted && packages.length === 0 && (
        <Notice kind="error">Choose who it is for, or add them.</Notice>
      )}
      {step === 'who' && <WhoStep {...shared} />}
      {step === 'what' && <WhatStep {...shared} />}
      {step === 'when' && timed && <WhenStep plan={plan} planned={timed} change={change} />}
    </Screen>
  );
}
