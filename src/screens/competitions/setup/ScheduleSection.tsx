import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../../components/AdaptersContext';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionTitle } from '../../../components/SectionTitle';
import { sharedStyles } from '../../../components/sharedStyles';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import { scheduleSchema, type Schedule } from '../../../domain/competitions/competitionRules';
import { addDays, createDefaultSchedule, parseStartTime } from '../../../domain/competitions/schedule';
import { RuleFields } from '../../../listItems/competitions/RuleFields';
import { TIME_KEYBOARD } from '../../../modals/competitions/keyboards';
import { colors } from '../../../theme/tokens';
import { formatTimeOfDay } from '../../../translations/formatClock';
import { useTranslator } from '../../../translations/TranslatorContext';
import { formStyles } from './formStyles';

interface StartFieldsProps {
  /** NaN while the typed time is invalid. */
  startEpochMs: number;
  onChange: (startEpochMs: number) => void;
}

function StartFields({ startEpochMs, onChange }: StartFieldsProps): ReactElement {
  const { translate, formatDate } = useTranslator();
  const [start, setStart] = useState({ dayEpochMs: startEpochMs, timeText: formatTimeOfDay(startEpochMs) });

  function changeStart(changes: Partial<typeof start>): void {
    const changed = { ...start, ...changes };
    setStart(changed);
    onChange(parseStartTime(changed.timeText, changed.dayEpochMs));
  }

  const renderDayButton = (dayCount: 1 | -1): ReactElement => (
    <IconButton
      icon={dayCount > 0 ? 'chevron-right' : 'chevron-left'}
      color={colors.primary}
      isOutlined
      accessibilityLabel={translate(`competitions.schedule.${dayCount > 0 ? 'nextDay' : 'previousDay'}`)}
      onPress={() => changeStart({ dayEpochMs: addDays(start.dayEpochMs, dayCount) })}
      testID={dayCount > 0 ? 'next-day-button' : 'previous-day-button'}
    />
  );
  return (
    <>
      <View style={sharedStyles.row}>
        {renderDayButton(-1)}
        <AppText variant="title" isCentered style={sharedStyles.fill}>
          {formatDate(start.dayEpochMs)}
        </AppText>
        {renderDayButton(1)}
      </View>
      <TextField
        label={translate('competitions.schedule.startTime')}
        value={start.timeText}
        onChangeText={(timeText) => changeStart({ timeText })}
        error={Number.isNaN(startEpochMs) ? translate('competitions.error.startTime') : null}
        keyboardType={TIME_KEYBOARD}
        maxLength={5}
        selectTextOnFocus
        testID="start-time-input"
      />
    </>
  );
}

interface ScheduleSectionProps {
  schedule: Schedule | undefined;
  onChange: (schedule: Schedule | undefined) => void;
}

export function ScheduleSection({ schedule, onChange }: ScheduleSectionProps): ReactElement {
  const { translate } = useTranslator();
  const { time } = useAdapters();
  return (
    <>
      <SectionTitle title={translate('competitions.tab.schedule')} />
      <Card style={formStyles.card}>
        <SwitchRow
          title={translate('competitions.schedule.title')}
          caption={translate('competitions.schedule.caption')}
          value={schedule !== undefined}
          onChange={(isOn) => onChange(isOn ? createDefaultSchedule(time.getNowMs()) : undefined)}
          testID="schedule-switch"
        />
        {schedule && (
          <>
            <RuleFields
              schema={scheduleSchema}
              names={['courtCount', 'slotMinutes']}
              rules={schedule}
              onChange={onChange}
            />
            <StartFields
              startEpochMs={schedule.startEpochMs}
              onChange={(startEpochMs) => onChange({ ...schedule, startEpochMs })}
            />
          </>
        )}
      </Card>
    </>
  );
}
