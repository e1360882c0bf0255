import type { ComponentType } from 'react';

import type { StackRepository } from './repository';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DateFieldProps {
  label: string;
  /** Local calendar date, `yyyy-MM-dd`. */
  value: string;
  onChange: (value: string) => void;
}

/** Everything that an entry point injects into the app. */
export interface AppServices {
  repository: StackRepository;
  createId: () => string;
  getCurrentTime: () => Date;
  playHapticTick: () => void;
  /** Resolves to true if the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  DateField: ComponentType<DateFieldProps>;
}
