import fc from 'fast-check';

// At either length, a pattern that takes quadratic time exceeds the CPU limit of an input.
const LONG_TEXT_LENGTH = process.env.FUZZ_RUN_COUNT ? 1_000_000 : 200_000;
const MAX_EDIT_COUNT = 6;

export function corruptBytes(bytes) {
  const edit = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  return fc.array(edit, { minLength: 1, maxLength: MAX_EDIT_COUNT }).map((edits) => {
    const corrupted = Uint8Array.from(bytes);
    for (const [offset, byte] of edits) corrupted[offset] = byte;
    return corrupted;
  });
}

export function corruptText(validText, fragments) {
  const edit = fc.tuple(fc.nat(validText.length), fc.nat(4), fc.constantFrom('', ...fragments));
  const applyEdit = (text, [index, removedCount, fragment]) =>
    text.slice(0, index) + fragment + text.slice(index + removedCount);
  return fc
    .array(edit, { maxLength: MAX_EDIT_COUNT })
    .map((edits) => edits.reduce(applyEdit, validText));
}

/** A long text repeats one fragment, then ends with a character that makes patterns backtrack. */
export function createTextInputs({ validTexts, fragments, longTextPrefixes }) {
  return {
    arbitrary: fc.oneof(...validTexts.map((validText) => corruptText(validText, fragments))),
    *generateLargeInputs() {
      for (const prefix of longTextPrefixes) {
        for (const fragment of fragments) yield `${prefix.padEnd(LONG_TEXT_LENGTH, fragment)}x`;
      }
    },
  };
}
