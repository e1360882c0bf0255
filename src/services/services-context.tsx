import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../types/services';
import type { StackState } from './store/stack-state';
import { createStackStore, type StackActions, type StackStore } from './store/stack-store';

interface ServicesContextValue {
  services: AppServices;
  store: StackStore;
}

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

/** Provides `services`, and one store that lives as long as this provider. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const [value] = useState(() => ({ services, store: createStackStore(services) }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

function useServicesContext(): ServicesContextValue {
  const value = use(ServicesContext);
  if (value === null) throw new Error('ServicesContext is null: no ServicesProvider is mounted.');
  return value;
}

export function useServices(): AppServices {
  return useServicesContext().services;
}

export function useStackActions(): StackActions {
  return useServicesContext().store.actions;
}

export function useStackState<Selection>(selector: (state: StackState) => Selection): Selection {
  return useStore(useServicesContext().store.state, selector);
}
