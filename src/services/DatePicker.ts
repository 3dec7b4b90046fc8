import type { ComponentType } from 'react';

export interface OpenButtonProps {
  value: Date;
  onPress: () => void;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  maximumDate: Date;
  onChange: (date: Date) => void;
  accentColor: string;
  isDark: boolean;
  /** Shown where the picker is a dialog and not an inline view. */
  OpenButton: ComponentType<OpenButtonProps>;
}

/** The platform's control for choosing a day. */
export type DatePicker = ComponentType<DatePickerProps>;
