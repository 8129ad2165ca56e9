import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {FOLDER_VIEWS} from '../../services/collection/browsing';

export const LANGUAGES = ['es', 'en'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

/** An invalid field takes its default and leaves the others intact. */
export const settingsSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGES), 'es'),
  themePreference: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  folderView: v.fallback(v.picklist(FOLDER_VIEWS), 'grid'),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const initialState: Settings = v.getFallbacks(settingsSchema);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsRestored: (_state, action: PayloadAction<Settings>) =>
      action.payload,
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectLanguage: state => state.language,
    selectThemePreference: state => state.themePreference,
    selectFolderView: state => state.folderView,
  },
});

export const {settingsRestored, settingsChanged} = settingsSlice.actions;
export const {selectLanguage, selectThemePreference, selectFolderView} =
  settingsSlice.selectors;
