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
