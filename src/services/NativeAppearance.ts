/** The parts of the interface that the system draws: pickers, share sheets, menus and the window. */
export interface NativeAppearance {
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
  /** The window shows behind the app during a rotation or a resize. */
  setWindowColor(color: string): void;
}
