import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAccount } from '../../../context/AccountContext';
import { deleteAbsence, setAbsence } from '../../api/account/account.api';
import type { Absence, AbsenceSetting, Person } from '../../api/api.types';
import { toApiError } from '../../api/ApiError';
import {
  AppButton,
  AppText,
  BottomActionBar,
  ConfirmSheet,
  InitialsAvatar,
  LabeledControl,
  LoadErrorState,
  NoticeBanner,
  ScreenFrame,
  ScreenScrollView,
  SkeletonRows,
  StackHeader,
} from '../../components';
import { DateInput } from '../../components/form/DateInput';
import { PickerBox } from '../../components/form/PickerBox';
import { ActionErrorBanner } from '../../components/identity/ActionErrorBanner';
import { PersonPickerSheet } from '../../components/people/PersonPickerSheet';
import { ABSENCE_CACHE_KEY, useAbsenceSetting } from '../../hooks/identity/useAccountSettings';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowToast } from '../../hooks/useShowToast';
import { formatDayAndMonth, formatIsoDay, getDeviceTimeZone } from '../../lib/dates';
import type { AppScreenProps } from '../../navigation/types';

interface AbsenceValues {
  substitute: Person | null;
  startsOn: string;
  endsOn: string;
}

/** The form field that shows the server's error for each request property. */
const FIELD_NAMES = { substituteId: 'substitute', startsOn: 'startsOn', endsOn: 'endsOn' } as const;

function describeStatus({ substitute, startsOn, endsOn }: Absence): string {
  const start = startsOn > formatIsoDay() ? `from ${formatDayAndMonth(startsOn)} ` : '';
  return `${substitute.displayName} stands in for you ${start}until ${formatDayAndMonth(endsOn)}.`;
}

function AbsenceForm({ absence, onDone }: { absence?: Absence; onDone(): void }) {
  const { client, cache, userId } = useAccount();
  const showToast = useShowToast();
  const saveAction = useAsyncAction();
  const endAction = useAsyncAction();
  const [openSheet, setOpenSheet] = useState<'substitute' | 'end'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { control, handleSubmit, setError } = useForm<AbsenceValues>({
    defaultValues: {
      substitute: absence?.substitute ?? null,
      startsOn: absence?.startsOn ?? formatIsoDay(),
      endsOn: absence?.endsOn ?? '',
    },
  });
  const substitute = useController({
    control,
    name: 'substitute',
    rules: { required: 'Choose a substitute.' },
  });
  const startsOn = useController({ control, name: 'startsOn' });
  const endsOn = useController({
    control,
    name: 'endsOn',
    rules: { required: 'Choose your last day away.' },
  });
  const substituteName = substitute.field.value?.displayName;

  function finishEditing(setting: AbsenceSetting, message: string) {
    cache.write(ABSENCE_CACHE_KEY, setting);
    showToast(message);
    onDone();
  }

  async function saveAbsence({ substitute: person, ...dates }: AbsenceValues) {
    const timeZone = getDeviceTimeZone();
    try {
      const setting = await setAbsence(client, { ...dates, substituteId: person?.id ?? '', timeZone });
      finishEditing(setting, 'Out of office saved');
    } catch (cause) {
      const { fieldErrors } = toApiError(cause);
      const invalidFields = Object.entries(FIELD_NAMES).filter(([key]) => fieldErrors[key]);
      if (invalidFields.length === 0) throw cause;
      invalidFields.forEach(([key, name]) => setError(name, { message: fieldErrors[key] }));
    }
  }

  async function endAbsence() {
    await deleteAbsence(client);
    finishEditing({}, 'Out of office turned off');
  }

  return (
    <>
      <ScreenScrollView>
        {absence && <NoticeBanner tone="success" icon="airplane" message={describeStatus(absence)} />}
        <AppText color="textMuted">
          Your substitute can answer your tasks on these days, including your groups’ tasks. The history shows
          that they acted for you.
        </AppText>
        <LabeledControl label="Substitute" error={substitute.fieldState.error?.message}>
          <PickerBox
            label="Substitute"
            text={substituteName}
            placeholder="Choose a colleague"
            icon="person-outline"
            leading={substituteName ? <InitialsAvatar name={substituteName} size="small" /> : undefined}
            hasError={substitute.fieldState.invalid}
            onPress={() => setOpenSheet('substitute')}
          />
        </LabeledControl>
        <DateInput
          label="First day"
          value={startsOn.field.value}
          onChange={startsOn.field.onChange}
          error={startsOn.fieldState.error?.message}
        />
        <DateInput
          label="Last day"
          helpText="Their access ends after this day."
          value={endsOn.field.value}
          onChange={endsOn.field.onChange}
          error={endsOn.fieldState.error?.message}
        />
      </ScreenScrollView>
      <BottomActionBar variant="plain">
        <ActionErrorBanner error={saveAction.error} />
        <AppButton
          label="Save"
          isBusy={saveAction.isBusy}
          onPress={() => saveAction.runAction(handleSubmit(saveAbsence))}
        />
        {absence && <AppButton label="Turn off" variant="secondary" onPress={() => setOpenSheet('end')} />}
      </BottomActionBar>
      <PersonPickerSheet
        isVisible={openSheet === 'substitute'}
        title="Choose a substitute"
        excludedIds={[userId]}
        onClose={closeSheet}
        onPick={(person) => {
          substitute.field.onChange(person);
          closeSheet();
        }}
      />
      <ConfirmSheet
        isVisible={openSheet === 'end'}
        onClose={closeSheet}
        icon="airplane-outline"
        title="Turn off out of office?"
        message={`${absence?.substitute.displayName} loses access to your tasks at once.`}
        confirmLabel="Yes, turn off"
        isBusy={endAction.isBusy}
        onConfirm={() => endAction.runAction(endAbsence)}
      >
        <ActionErrorBanner error={endAction.error} />
      </ConfirmSheet>
    </>
  );
}

export function OutOfOfficeScreen({ navigation }: AppScreenProps<'OutOfOffice'>) {
  const { data, error, refresh } = useAbsenceSetting();
  return (
    <ScreenFrame>
      <StackHeader title="Out of office" onBack={navigation.goBack} />
      {data ? (
        <AbsenceForm key={JSON.stringify(data.absence)} absence={data.absence} onDone={navigation.goBack} />
      ) : (
        <ScreenScrollView>
          {error ? (
            <LoadErrorState title="Couldn’t load this setting" message={error.message} onRetry={refresh} />
          ) : (
            <SkeletonRows rowCount={2} />
          )}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
