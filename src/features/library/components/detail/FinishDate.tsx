import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Chip } from '@/components/controls/Chip';
import { Sheet } from '@/components/overlays/Sheet';
import { formatDate } from '@/domain/formatting';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { OpenButtonProps } from '@/services/DatePicker';
import { useServices } from '@/services/useServices';
import { useTheme } from '@/themes/theme';

interface FinishDateProps {
  finishedAt: number | null;
  onChange: (finishedAt: number | null) => void;
}

/** Short enough to fit beside the status chip. */
function formatShortDate(timestamp: number): string {
  return format(timestamp, isThisYear(timestamp) ? 'd MMM' : 'MMM yyyy');
}

function OpenCalendarButton({ value, onPress }: OpenButtonProps): ReactElement {
  const label = format(value, 'd MMMM yyyy');
  return <Button variant="outlined" icon={Calendar03Icon} label={label} onPress={onPress} />;
}

function FinishDateForm({ finishedAt, onChange }: FinishDateProps): ReactElement {
  const { DatePicker } = useServices();
  const { colors, dark } = useTheme();
  const [today] = useState(() => new Date());
  const [date, setDate] = useState(finishedAt === null ? today : new Date(finishedAt));

  return (
    <>
      <DatePicker
        label="Finished on"
        value={date}
        maximumDate={endOfDay(today)}
        onChange={setDate}
        accentColor={colors.accent}
        isDark={dark}
        OpenButton={OpenCalendarButton}
      />
      <ButtonRow>
        {finishedAt !== null && (
          <Button variant="outlined" label="Remove" onPress={() => onChange(null)} />
        )}
        <Button label="Save" onPress={() => onChange(date.getTime())} />
      </ButtonRow>
    </>
  );
}

/** A chip that shows the day on which a book was finished, with the sheet that changes it. */
export function FinishDate({ finishedAt, onChange }: FinishDateProps): ReactElement {
  const sheet = useDisclosure();

  function submitDate(nextFinishedAt: number | null): void {
    sheet.close();
    if (nextFinishedAt !== finishedAt) onChange(nextFinishedAt);
  }

  return (
    <>
      <Chip
        label={finishedAt === null ? 'Add date' : formatShortDate(finishedAt)}
        accessibilityLabel={
          finishedAt === null ? 'Add date finished' : `Finished ${formatDate(finishedAt)}`
        }
        onPress={sheet.open}
      />
      <Sheet title="Date finished" isOpen={sheet.isOpen} onClose={sheet.close}>
        <FinishDateForm finishedAt={finishedAt} onChange={submitDate} />
      </Sheet>
    </>
  );
}
