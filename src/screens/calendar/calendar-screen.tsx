import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/composites/sheet';
import { LoadErrorView, LoadingView } from '@/components/composites/status-view';
import { MonthChooser } from '@/components/containers/month-chooser';
import { NewRecordButton } from '@/components/containers/new-record-button';
import { Screen } from '@/components/containers/screen';
import type { TabParamList } from '@/constants/routes';
import { useToday } from '@/hooks/use-dates';
import { getDayInMonth, getDayOfMonth, getMonthOfDay, type MonthKey } from '@/lib/calendar/months';
import type { DayKey } from '@/lib/dates/local-days';
import { useGetMonthSummariesQuery } from '@/store/calendar-queries';

import { AgendaList } from './agenda-list';
import { MonthControls } from './month-controls';
import { MonthPanel } from './month-panel';
import { MonthTitle } from './month-title';
import { useDayAgenda } from './use-day-agenda';

export function CalendarScreen(): ReactElement {
  const today = useToday();
  const { params } = useRoute<RouteProp<TabParamList, 'Calendar'>>();
  // Null stands for today, so that the selection moves on at midnight.
  const [chosenDay, setChosenDay] = useState<DayKey | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>(undefined);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const selectedDay = chosenDay ?? today;
  const month = getMonthOfDay(selectedDay);

  // The grid loads and refreshes this cache entry; the screen reports its failure.
  const summariesQuery = useGetMonthSummariesQuery(month);
  const agendaQuery = useDayAgenda(selectedDay);
  const isError = summariesQuery.isError || agendaQuery.isError;

  function selectDay(day: DayKey): void {
    setChosenDay(day === today ? null : day);
  }

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) selectDay(params.onThisDay);
  }

  function showMonth(nextMonth: MonthKey): void {
    const isCurrentMonth = nextMonth === getMonthOfDay(today);
    selectDay(isCurrentMonth ? today : getDayInMonth(nextMonth, getDayOfMonth(selectedDay)));
  }

  function jumpToMonth(nextMonth: MonthKey): void {
    showMonth(nextMonth);
    setIsChoosingMonth(false);
  }

  function retryQueries(): void {
    void summariesQuery.refetch();
    agendaQuery.refetch();
  }

  return (
    <Screen
      kind="tab"
      title={<MonthTitle month={month} onPress={() => setIsChoosingMonth(true)} />}
      actions={
        <MonthControls
          month={month}
          onChangeMonth={showMonth}
          onPressToday={() => selectDay(today)}
        />
      }
    >
      <AgendaList
        agenda={isError ? undefined : agendaQuery.agenda}
        header={
          <MonthPanel selectedDay={selectedDay} onSelectDay={selectDay} onChangeMonth={showMonth} />
        }
        placeholder={
          isError ? (
            <LoadErrorView subject="your records" onRetry={retryQueries} />
          ) : (
            <LoadingView />
          )
        }
        scrollRequest={params}
        onShowMore={agendaQuery.showMore}
      />
      <NewRecordButton day={selectedDay} />
      <Sheet
        title="Go to month"
        isVisible={isChoosingMonth}
        onClose={() => setIsChoosingMonth(false)}
      >
        <MonthChooser selectedMonth={month} onSelect={jumpToMonth} />
      </Sheet>
    </Screen>
  );
}
