import type { ReactElement } from 'react';

import { ListRow } from '@/components/composites/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useToday } from '@/hooks/use-dates';
import { useLiveQuery } from '@/hooks/use-live-query';
import { formatBackupAge } from '@/lib/backup/backup-reminder';
import { useGetSettingsQuery } from '@/store/settings-queries';

export function BackupRow(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: settings } = useLiveQuery(useGetSettingsQuery());
  return (
    <ListRow
      icon="shield-checkmark-outline"
      label="Backup"
      value={settings && formatBackupAge(settings.lastBackupAt, today)}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
