import { getReminderStatus, type ReminderStatus } from '@/lib/reminders/reminder-permissions';
import { getSettings, type Settings } from '@/lib/settings/settings';

import { api } from './api';

export const { useGetSettingsQuery, useGetReminderStatusQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({ query: () => getSettings }),
    getReminderStatus: build.query<ReminderStatus, void>({ query: () => getReminderStatus }),
  }),
});
