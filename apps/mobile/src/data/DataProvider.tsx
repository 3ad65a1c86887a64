import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { openDeviceData, opening } from './device';
import { DataContext } from './hooks/context.ts';

export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(openDeviceData, []);
  return <DataContext value={useStore(opening)}>{children}</DataContext>;
}
