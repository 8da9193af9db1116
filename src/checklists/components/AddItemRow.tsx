import { useRef, useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { MAX_ITEM_TEXT_LENGTH } from '@domain/records/checklists';
import { useAppStore } from '@/store/StoreContext';
import { Button } from '@/ui/Button';
import { useExitGuard } from '@/ui/forms/useExitGuard';
import { useAction } from '@/ui/hooks/useAction';
import { Icon } from '@/ui/Icon';
import { TextInput } from '@/ui/TextInput';
import { SCREEN_MARGIN } from '@/ui/theme';
import { addItem } from '../itemActions';

type Props = {
  checklistId: string;
  inputRef: RefObject<NativeTextInput | null>;
  /** Called when an added item pushes the focused input down, possibly under the keyboard. */
  onInputMove(): void;
};

export function AddItemRow({ checklistId, inputRef, onInputMove }: Props) {
  const store = useAppStore();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const isFinishedRef = useRef(false);
  useExitGuard({ hasUnsavedChanges: hasText, isWriting: false, isFinishedRef });

  const addition = useAction('Couldn’t add the item', async () => {
    if (!hasText) return;
    await addItem(store, checklistId, text);
    // Keeps whatever was typed for the next item during the save.
    setText((currentText) => currentText.replace(text, ''));
  });

  return (
    <View style={styles.row} onLayout={() => inputRef.current?.isFocused() && onInputMove()}>
      <Icon name="plus" size={28} color="tertiaryText" />
      <TextInput
        ref={inputRef}
        aria-label="New item"
        placeholder="New item"
        value={text}
        maxLength={MAX_ITEM_TEXT_LENGTH}
        returnKeyType="done"
        // The keyboard stays open for the next item, and closes on an empty one.
        submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
        onChangeText={setText}
        onSubmitEditing={() => addition.runAction()}
        style={styles.input}
      />
      {hasText && <Button variant="plain" label="Add" onPress={addition.runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  input: { flex: 1 },
});
