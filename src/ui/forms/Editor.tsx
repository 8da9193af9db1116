import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldErrors } from 'react-hook-form';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { InputError } from '@domain/InputError';
import { getDescriptor } from '@domain/records/collections';
import { areValuesEqual, type RecordContent } from '@domain/records/documents';
import { getFieldGroup } from '@domain/records/mergeDocuments';
import { getParentReference, type RecordReference } from '@domain/records/relations';
import { emitEvent } from '@/store/events';
import { getRecord, isRecordDeleted } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { confirmDeletion } from '../dialogs';
import { useAction } from '../hooks/useAction';
import { closeScreen } from '../navigation/presentation';
import { FormBody } from '../ScrollBody';
import { HeaderButton, Sheet } from '../Sheet';
import { SCREEN_MARGIN } from '../theme';
import type { EditorState } from './useEditor';
import { useExitGuard } from './useExitGuard';

type Deletion = {
  label: string;
  recordName: string;
  message?: string;
  onDelete(): Promise<unknown>;
  /** Defaults to closing the editor. */
  onDeleted?(): void;
};

type Props<Values, Result> = {
  editor: EditorState<Values>;
  title: string;
  subtitle?: string;
  /** Defaults to "Save". */
  saveLabel?: string;
  /** The existing record that the form edits. */
  record?: RecordReference;
  /**
   * For an existing record, pass both arguments to `saveChangedFields`. `cancelled` keeps the editor
   * open, as after the user declined a confirmation.
   */
  onSave(values: Values, initialValues: Partial<Values>): Promise<Result | 'cancelled'>;
  /** Defaults to closing the editor. */
  onSaved?(result: Result): void;
  deletion?: Deletion;
  /** Reports unsaved state that the form does not hold, such as picked photos. */
  hasOtherChanges?: boolean;
  children: ReactNode;
};

/** Returns the text that says what Save does now that `record` is deleted, if it is. */
function useDeletionWarning(record: RecordReference | undefined): string | undefined {
  const store = useAppStore();
  const [parent] = useState(() => {
    const fields = record && getRecord(store, record.collection, record.id);
    return fields && getParentReference(record.collection, fields);
  });
  return useStoreValue(record?.collection ?? 'session', () => {
    if (!record || !isRecordDeleted(store, record.collection, record.id)) return undefined;
    const typeName = getDescriptor(record.collection).typeName.toLowerCase();
    const isParentDeleted = parent && isRecordDeleted(store, parent.collection, parent.id);
    const outcome = isParentDeleted ? 'It can’t be saved.' : 'Saving adds it again.';
    return `This ${typeName} was deleted on another phone. ${outcome}`;
  });
}

/** Shows the changes of `record` that arrive by sync, in the mounted fields that are unedited. */
function useSyncedValues<Values>(editor: EditorState<Values>, record: RecordReference | undefined) {
  const stored = useStoreValue<RecordContent | undefined>(
    record?.collection ?? 'session',
    (store) => record && getRecord(store, record.collection, record.id),
  );
  const previousRef = useRef(stored);

  const showChanges = useEffectEvent((latest: RecordContent) => {
    const previous = previousRef.current;
    previousRef.current = latest;
    if (!record || !previous) return;
    const values = editor.form.getValues();
    const changedNames = [...editor.fieldViews.keys()]
      .map((name) => getFieldGroup(record.collection, name).filter((member) => member in values))
      .filter((group) =>
        group.every((name) => areValuesEqual(values[name] ?? undefined, previous[name])),
      )
      .flat()
      .filter((name) => !areValuesEqual(latest[name], previous[name]));
    if (changedNames.length === 0) return;
    editor.resetValues(Object.fromEntries(changedNames.map((name) => [name, latest[name]])));
  });

  useEffect(() => {
    if (stored) showChanges(stored);
  }, [stored]);
}

/** The frame of every record editor: Cancel, Save, failures, the exit guard and Delete. */
export function Editor<Values, Result>({
  editor,
  title,
  subtitle,
  saveLabel = 'Save',
  record,
  onSave,
  onSaved = closeScreen,
  deletion,
  hasOtherChanges = false,
  children,
}: Props<Values, Result>) {
  const store = useAppStore();
  const { dialogs } = store.services;
  const { isDirty } = useFormState({ control: editor.form.control });
  const [saveFailure, setSaveFailure] = useState<string>();
  const [isDeletedByEditor, setIsDeletedByEditor] = useState(false);
  const isFinishedRef = useRef(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => emitEvent(store, 'editorOpen'), [store]);
  useSyncedValues(editor, record);

  async function saveValues(values: Values) {
    const result = await onSave(values, editor.getDefaultValues());
    if (result === 'cancelled') return;
    isFinishedRef.current = true;
    onSaved(result);
  }

  function revealFirstError(errors: FieldErrors) {
    const views = Object.keys(errors).flatMap((name) => editor.fieldViews.get(name) ?? []);
    if (views.length === 0) {
      const message = Object.values(errors)[0]?.message;
      if (typeof message === 'string' && message) throw new InputError(message);
      throw new Error(`Invalid values have no mounted field: ${Object.keys(errors).join(', ')}`);
    }
    const content = contentRef.current;
    if (!content) return;
    let firstTop = Infinity;
    for (const view of views) {
      view.measureLayout(content, (_left, top) => {
        firstTop = Math.min(firstTop, top);
        scrollRef.current?.scrollTo({ y: Math.max(firstTop - SCREEN_MARGIN, 0) });
      });
    }
  }

  const saveAction = useAction(
    'Couldn’t save',
    async () => {
      // Save stays on screen during the closing animation.
      if (isFinishedRef.current) return;
      setSaveFailure(undefined);
      await editor.form.handleSubmit(saveValues, revealFirstError)();
    },
    setSaveFailure,
  );

  const deleteAction = useAction(
    'Couldn’t delete',
    async ({ recordName, message, onDelete, onDeleted = closeScreen }: Deletion) => {
      if (isFinishedRef.current || !(await confirmDeletion(dialogs, recordName, message))) return;
      await onDelete();
      setIsDeletedByEditor(true);
      isFinishedRef.current = true;
      onDeleted();
    },
  );

  const deletionWarning = useDeletionWarning(record);
  const isDeletedExternally =
    deletionWarning !== undefined && !deleteAction.isPending && !isDeletedByEditor;
  const isWriting = saveAction.isPending || deleteAction.isPending;
  useExitGuard({ hasUnsavedChanges: isDirty || hasOtherChanges, isWriting, isFinishedRef });

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      left={<HeaderButton label="Cancel" onPress={closeScreen} />}
      right={
        <HeaderButton
          label={saveLabel}
          variant="primary"
          onPress={saveAction.runAction}
          isDisabled={isWriting}
        />
      }
      toolbar={
        saveFailure ? (
          <Banner severity="error" title="Couldn’t save" message={saveFailure} />
        ) : (
          isDeletedExternally && <Banner severity="warning" message={deletionWarning} />
        )
      }
    >
      <FormBody scrollRef={scrollRef} contentRef={contentRef}>
        {children}
        {deletion && (
          <Button
            variant="destructive"
            icon="trash-can-outline"
            label={deletion.label}
            isDisabled={isWriting}
            onPress={() => deleteAction.runAction(deletion)}
          />
        )}
      </FormBody>
    </Sheet>
  );
}
