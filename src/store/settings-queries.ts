import { getSettings, type Settings } from '@/lib/settings/settings';

import { api } from './api';

export const { useGetSettingsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({ query: () => getSettings }),
  }),
});
