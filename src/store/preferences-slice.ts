import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { TAB_NAMES } from '@/constants/routes';
import { FONT_STEPS } from '@/constants/theme';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  fontStep: z.literal(FONT_STEPS).default(2),
  lastTab: z.enum(TAB_NAMES).default('Timeline'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function loadPreferences(): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function storePreferences(preferences: Preferences): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    updatePreferences: (preferences, { payload }: PayloadAction<Partial<Preferences>>) =>
      Object.assign(preferences, payload),
  },
});

export const { updatePreferences } = preferencesSlice.actions;
