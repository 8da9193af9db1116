import { ScrollBody } from '../ScrollBody';
import { Sheet } from '../Sheet';
import { EmptyState } from '../States';

export function InvalidLink() {
  return (
    <Sheet title="Can’t Open Link">
      <ScrollBody>
        <EmptyState
          icon="link-variant-off"
          title="This link doesn’t work"
          message="Part of it is missing or mistyped. Close this and find it from the map or the menu."
        />
      </ScrollBody>
    </Sheet>
  );
}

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
