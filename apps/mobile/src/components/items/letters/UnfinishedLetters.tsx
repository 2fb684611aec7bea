import { router } from 'expo-router';
import { Card, Row, SectionHeading } from '@/components/kit';
import { useContents } from '@/hooks/useContents';
import { isEdit, useDraftName, useDraftSubjects } from './drafts';

function DraftRow({ subject }: { subject: string }) {
  const edit = isEdit(subject);
  return (
    <Row
      icon="create-outline"
      tone="warning"
      title={useDraftName(subject)}
      titleLines={1}
      subtitle={edit ? 'Changes not saved yet' : 'Draft, only on this device'}
      onPress={() =>
        router.push(edit ? `/item/${subject}/edit` : { pathname: '/item/new', params: { place: subject } })
      }
    />
  );
}

/** Every draft, wherever it was begun, so that none is stranded when its package or its day has gone. */
export function UnfinishedLetters() {
  const itemsById = useContents((contents) => contents.itemsById);
  const subjects = useDraftSubjects().filter((subject) => !isEdit(subject) || itemsById.has(subject));
  if (subjects.length === 0) return null;
  return (
    <>
      <SectionHeading title="Unfinished" />
      <Card rows>
        {subjects.map((subject) => (
          <DraftRow key={subject} subject={subject} />
        ))}
      </Card>
    </>
  );
}
