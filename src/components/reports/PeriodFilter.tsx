import { useState } from 'react';

import { describePeriod, getRecentPeriod, isPeriodReversed, type ReportPeriod } from '../../lib/reportQuery';
import { AppButton, IconButton, ModalSheet, PillGroup } from '..';
import { DateInput } from '../form/DateInput';

const PRESET_DAY_COUNTS = [7, 30, 90];

function listPresets() {
  return [
    { value: 'all', label: 'All time', period: {} as ReportPeriod },
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      value: String(dayCount),
      label: `Last ${dayCount} days`,
      period: getRecentPeriod(dayCount),
    })),
  ];
}

interface PeriodFilterProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

/** A header button and its sheet, which limit a report to a range of start days. */
export function PeriodFilter({ period, onChange }: PeriodFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [editedPeriod, setEditedPeriod] = useState(period);
  const { startedFrom, startedTo } = editedPeriod;
  const presets = listPresets();
  const isReversed = isPeriodReversed(editedPeriod);
  const isLimited = !!(period.startedFrom ?? period.startedTo);

  function openSheet() {
    setEditedPeriod(period);
    setIsOpen(true);
  }

  function applyPeriod() {
    setIsOpen(false);
    onChange(editedPeriod);
  }

  return (
    <>
      <IconButton
        icon={isLimited ? 'calendar' : 'calendar-outline'}
        color={isLimited ? 'primaryText' : 'text'}
        label={`Dates: ${describePeriod(period)}`}
        onPress={openSheet}
      />
      <ModalSheet
        isVisible={isOpen}
        title="Requests started"
        onClose={() => setIsOpen(false)}
        footer={<AppButton label="Apply" isDisabled={isReversed} onPress={applyPeriod} />}
      >
        <PillGroup
          label="Period"
          options={presets}
          value={presets.find((preset) => !startedTo && preset.period.startedFrom === startedFrom)?.value}
          onChange={(value) =>
            setEditedPeriod(presets.find((preset) => preset.value === value)?.period ?? {})
          }
        />
        <DateInput
          label="From"
          value={startedFrom}
          onChange={(day) => setEditedPeriod({ startedFrom: day, startedTo })}
          onClear={() => setEditedPeriod({ startedTo })}
        />
        <DateInput
          label="To"
          value={startedTo}
          error={isReversed ? 'Choose a day on or after the first day' : undefined}
          onChange={(day) => setEditedPeriod({ startedFrom, startedTo: day })}
          onClear={() => setEditedPeriod({ startedFrom })}
        />
      </ModalSheet>
    </>
  );
}
