import type { ComponentType } from 'react';
import { z } from 'zod';
import { getDescriptor, type Boat, type LiveRecord } from '@domain/records/collections';
import { idField } from '@domain/records/fields';
import { useRecord } from '@/store/useRecords';
import { useRetainedValue } from '@/ui/hooks/useRetainedValue';
import { InvalidLink, MissingRecord } from '@/ui/navigation/NotFound';
import { useRouteParams } from '@/ui/navigation/routeParams';
import type { BoatEntryCollection } from '../boatActions';

const paramsSchema = z.object({ id: idField.optional(), boatId: idField.optional() });

type Props<Name extends BoatEntryCollection> = {
  collection: Name;
  EntryEditor: ComponentType<{ boat: Boat; record?: LiveRecord<Name> }>;
};

/** Opens the editor of the record in the route's `id`, or of a new one for its `boatId`. */
export function BoatEntryScreen<Name extends BoatEntryCollection>({
  collection,
  EntryEditor,
}: Props<Name>) {
  const { id, boatId } = useRouteParams(paramsSchema) ?? {};
  const record = useRetainedValue(useRecord(collection, id));
  const recordBoatId = (record as { boatId: string } | undefined)?.boatId;
  const boat = useRetainedValue(useRecord('boats', id ? recordBoatId : boatId));

  if (boat) return <EntryEditor boat={boat} record={record} />;
  if (!id && !boatId) return <InvalidLink />;
  const { typeName } = getDescriptor(id ? collection : 'boats');
  return <MissingRecord recordType={typeName.toLowerCase()} />;
}
