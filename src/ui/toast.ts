import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 8000;

export interface Toast {
  message: string;
  failure?: boolean;
  undo?: () => void;
  /** A likely next step. */
  offer?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast | null): void {
  clearTimeout(timer);
  useToast.setState({ toast });
  if (!toast) return;
  AccessibilityInfo.announceForAccessibility(toast.message);
  timer = setTimeout(() => showToast(null), SHOWN_MS);
}
