import { ActivityIndicator, Pressable, View } from 'react-native';

import { useServices } from '../../../../context/ServicesContext';
import { useIsNarrowWidth } from '../../../hooks/useIsNarrowWidth';
import { useLocationCapture, type LocationFailure } from '../../../hooks/useLocationCapture';
import { formatTimestamp } from '../../../lib/dates';
import { isLocationValue } from '../../../lib/fields';
import { useAppTheme } from '../../../theme';
import { AppText, IconButton, IconTile, LabeledControl, NoticeBanner } from '../..';
import { MAX_CONTROL_TEXT_SCALE } from '../../AppText';
import { usePendingCapture } from '../FormSession';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Location access is off. Allow it in the settings.',
  approximate: 'Precise location is off. Turn it on in the settings.',
  disabled: 'Location is switched off on this device. Switch it on.',
  timeout: 'Your location couldn’t be found. Move outdoors.',
  stale: 'The location found is more than 30 seconds old.',
  inaccurate: 'The location found isn’t accurate to 100 m. Move outdoors.',
};

function describeLocation(value: unknown) {
  if (!isLocationValue(value)) return { title: 'Use my location', subtitle: 'Recorded only when you tap' };
  return {
    title: `${value.lat.toFixed(4)}, ${value.lon.toFixed(4)}`,
    subtitle: `Within ${Math.round(value.accuracyM)} m · ${formatTimestamp(value.capturedAt)}`,
  };
}

export function LocationFieldInput(props: FieldInputProps) {
  const { systemSettings } = useServices();
  const { colors } = useAppTheme();
  const { value, captions, setValue } = useFieldValue(props);
  const { isLocating, failure, captureLocation } = useLocationCapture(setValue);
  const hasValue = isLocationValue(value);
  const canClear = hasValue && !captions.isRequired;
  const { title, subtitle } = describeLocation(value);
  const failureMessage = failure && FAILURE_MESSAGES[failure];
  // In a narrow window the coordinates would wrap between the icon and both actions.
  const hasRoomForIcon = !useIsNarrowWidth() || !canClear;
  usePendingCapture(isLocating);

  return (
    <LabeledControl {...captions}>
      <View
        className={`flex-row items-center rounded-card border bg-surface ${captions.error ? 'border-danger' : 'border-border'}`}
      >
        <Pressable
          role="button"
          aria-label={`${captions.label}, ${hasValue ? `${title}, update` : title}`}
          aria-busy={isLocating}
          onPress={captureLocation}
          className={`flex-1 flex-row items-center gap-3 py-3 pl-3.5 active:opacity-60 ${canClear ? '' : 'pr-3.5'}`}
        >
          {hasRoomForIcon && (
            <IconTile
              icon={hasValue ? 'location' : 'location-outline'}
              tone={hasValue ? 'success' : 'primary'}
            />
          )}
          <View className="flex-1">
            <AppText variant="cardTitle">{title}</AppText>
            <AppText variant="secondary" color="textMuted">
              {isLocating ? 'Finding your location…' : subtitle}
            </AppText>
          </View>
          {isLocating && <ActivityIndicator aria-hidden color={colors.primaryText} />}
          {hasValue && !isLocating && (
            <AppText variant="label" color="primaryText" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
              Update
            </AppText>
          )}
        </Pressable>
        {canClear && (
          <IconButton
            icon="close-circle"
            label={`Clear ${captions.label}`}
            color="textMuted"
            onPress={() => setValue(null)}
          />
        )}
      </View>
      {failureMessage && (
        <NoticeBanner
          tone="warning"
          message={failureMessage}
          action={
            failure === 'denied' || failure === 'approximate'
              ? { label: 'Open settings', onPress: systemSettings.open }
              : { label: 'Try again', onPress: captureLocation }
          }
        />
      )}
    </LabeledControl>
  );
}
