import type { ComponentType } from 'react';

export type DialogButton<Value> = { label: string; value: Value; style?: 'cancel' | 'destructive' };

/** Android shows at most three buttons. */
export type Dialog<Value> = { title: string; message?: string; buttons: DialogButton<Value>[] };

export type Dialogs = {
  /** Resolves to the `value` of the pressed button, or null if the dialog is dismissed. */
  showDialog<Value>(dialog: Dialog<Value>): Promise<Value | null>;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  timeMs: number;
  /** IANA zone in which the value is shown and edited. */
  timeZone: string;
  /** Applies to the `date` mode. */
  maxTimeMs?: number;
  accessibilityLabel: string;
  appearance: { isDark: boolean; textColor: string; accentColor: string; fillColor: string };
  onChange(timeMs: number): void;
};

/** A compact control that shows its value and opens the platform's picker when pressed. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
