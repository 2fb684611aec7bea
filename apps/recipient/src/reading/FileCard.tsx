import { formatSize } from '@sealpost/contract/links';
import { Button } from '../parts/controls';
import { Icon } from '../parts/Icon';
import { SaveButton } from './SaveButton';
import type { ShownItem } from './shown-item';
import { useViewing } from './use-viewing';

export const FileHeading = ({
  title,
  fileName,
  sizeBytes,
}: Pick<ShownItem, 'title' | 'fileName' | 'sizeBytes'>) => (
  <header class="file">
    <span class="tile">
      <Icon name="file" />
    </span>
    <div>
      <h3>
        <bdi>{title}</bdi>
      </h3>
      <p class="muted">
        {fileName !== title && (
          <>
            <bdi>{fileName}</bdi> ·{' '}
          </>
        )}
        <span class="unbroken">{formatSize(sizeBytes)}</span>
      </p>
    </div>
  </header>
);

export function FileCard({ item }: { item: ShownItem }) {
  const { viewer, show } = useViewing(item);
  return (
    <article class="enclosure">
      <FileHeading {...item} />
      <div class="actions">
        {show && (
          <Button look="quiet" icon="file" label={`Read ${item.title}`} onPress={show}>
            Read
          </Button>
        )}
        <SaveButton item={item} />
      </div>
      {viewer}
    </article>
  );
}
