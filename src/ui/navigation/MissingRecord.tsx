import { ScrollBody } from '../ScrollBody';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';

/** `recordType` is a lowercase noun, such as "spot". */
export function MissingRecord({ recordType }: { recordType: string }) {
  return (
    <Sheet title="Not Found">
      <ScrollBody>
        <EmptyState
          icon="help-circle-outline"
          title={`This ${recordType} isn’t here`}
          message="It was deleted, or it hasn’t synced to this phone yet."
        />
      </ScrollBody>
    </Sheet>
  );
}
