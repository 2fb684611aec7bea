import { savePackageEdit, splitPackage, type Package } from '@sealpost/client';
import { type ConditionTree, conditionTreeSchema, sameConditions } from '@sealpost/conditions';
import { type Href, router } from 'expo-router';
import { z } from 'zod';
import { useDrafts } from '@/store/drafts';
import { asking, confirm, toast } from '@/store/prompts';
import { useAction } from './useAction';
import { useBackTo } from './useBackTo';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useVault } from './useVault';

/** `base` is the saved tree that the edit began from, which tells whether another device has changed it since. */
const editSchema = z.object({ base: conditionTreeSchema, tree: conditionTreeSchema }).nullable();

const draftName = ({ id }: Package) => `conditions:${id}`;

/** Whether this device holds changes to a package's conditions that were left for later. */
export function useHasUnsavedConditions(saved: Package): boolean {
  const draft = editSchema.safeParse(useDrafts((drafts) => drafts[draftName(saved)])).data;
  return Boolean(draft && !sameConditions(draft.tree, saved.conditionTree));
}

const agreesToReplace = () =>
  confirm({
    title: 'Replace the other changes?',
    message:
      'These conditions were changed on another device while you were editing. Saving replaces those changes.',
    confirmLabel: 'Replace',
    danger: true,
  });

const agreesToSplit = ({ name, state }: Package) =>
  confirm({
    title: 'Make one package each?',
    message:
      `“${name}” keeps one recipient. Each of the others gets a copy that waits for their own birthday.` +
      (state === 'draft' ? '' : ' The copies are drafts, and send nothing until you activate them.'),
    confirmLabel: 'Make one each',
  });

/** The unsaved conditions of a package, which outlast a lock or a restart, and the ways of finishing with them. */
export function useConditionEdit(saved: Package) {
  const vault = useVault();
  const { draft, setDraft, discard } = useDraft(draftName(saved), editSchema, null);
  const edit = draft && !sameConditions(draft.tree, saved.conditionTree) ? draft : null;
  const tree = edit?.tree ?? saved.conditionTree;
  const changedElsewhere = edit !== null && !sameConditions(edit.base, saved.conditionTree);
  const allowLeaving = useLeaveGuard(edit !== null, discard);
  const goBack = useBackTo(`/package/${saved.id}`);

  const leave = (to?: Href) => {
    allowLeaving();
    if (to) router.replace(to);
    else goBack();
  };
  const finish = (to?: Href) => {
    discard();
    leave(to);
  };

  const save = useAction(async () => {
    if (!edit) return finish();
    if (changedElsewhere && !(await agreesToReplace())) return;
    if (!(await savePackageEdit(asking(vault), saved, { conditionTree: tree }))) return;
    toast.success('Conditions saved');
    finish();
  });
  const split = useAction(async () => {
    if (!(await agreesToSplit(saved))) return;
    const packages = await splitPackage(asking(vault), saved, { conditionTree: tree });
    if (!packages) return;
    const drafts = packages.filter(({ state }) => state === 'draft').map(({ id }) => id);
    finish(`/package/review?ids=${drafts.join(',')}`);
  });
  const duplicate = useAction(async () => {
    const copy = await vault.packages.create({ ...saved, conditionTree: tree });
    toast.success('This is the copy. It is a draft until you activate it.');
    finish(`/package/${copy.id}`);
  });

  return {
    tree,
    isEdited: edit !== null,
    changedElsewhere,
    change(changed: ConditionTree) {
      const isSame = sameConditions(changed, saved.conditionTree);
      setDraft(isSame ? null : { base: edit?.base ?? saved.conditionTree, tree: changed });
    },
    revert: () => setDraft(null),
    goBack,
    leaveForLater: () => leave(),
    save,
    split,
    duplicate,
  };
}
