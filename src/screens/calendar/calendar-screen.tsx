import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { LoadErrorView, LoadingView } from '@/components/composites/status-view';
import { MonthChooser } from '@/components/containers/month-chooser';
import { NewRecordButton } from '@/components/containers/new-record-button';
import { Screen } from '@/components/containers/screen';
import { Sheet } from '@/components/containers/sheet';
import type { TabParamList } from '@/constants/routes';
import { useToday } from '@/hooks/use-dates';
import { getMonthOfDay, type MonthKey } from '@/lib/calendar/months';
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
  // Browsing keeps the selection and its list, so a swipe draws no cards.
  const [browsedMonth, setBrowsedMonth] = useState<MonthKey | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>(undefined);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const selectedDay = chosenDay ?? today;
  const month = browsedMonth ?? getMonthOfDay(selectedDay);

  // The grid loads and refreshes this cache entry; the screen reports its failure.
  const summariesQuery = useGetMonthSummariesQuery(month);
  const agendaQuery = useDayAgenda(selectedDay);
  const isError = summariesQuery.isError || agendaQuery.isError;

  function selectDay(day: DayKey): void {
    setChosenDay(day === today ? null : day);
    setBrowsedMonth(null);
  }

  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) selectDay(params.onThisDay);
  }

  function jumpToMonth(nextMonth: MonthKey): void {
    setBrowsedMonth(nextMonth);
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
          onChangeMonth={setBrowsedMonth}
          onPressToday={() => selectDay(today)}
        />
      }
    >
      <AgendaList
        month={month}
        agenda={isError ? undefined : agendaQuery.agenda}
        header={
          <MonthPanel
            month={month}
            selectedDay={selectedDay}
            onSelectDay={selectDay}
            onChangeMonth={setBrowsedMonth}
          />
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
