import type { Haptics } from '@/services/Haptics';

export interface FakeHaptics extends Haptics {
  signals: ('selection' | 'success' | 'error')[];
}

export function createFakeHaptics(): FakeHaptics {
  const signals: FakeHaptics['signals'] = [];
  return {
    signals,
    signalSelection: () => signals.push('selection'),
    signalSuccess: () => signals.push('success'),
    signalError: () => signals.push('error'),
  };
}
