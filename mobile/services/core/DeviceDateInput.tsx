import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, TouchableOpacity } from 'react-native';
import { formatWallClock, fromWallClock, toWallClock } from '@/utils/wallClock';
import type { DateInputProps } from './types';

// With `maximumDate` and no `minimumDate`, the Android picker clamps every selection to 1970 or later.
const MIN_VALUE = '1900-01-01';

export function DeviceDateInput({
  label,
  mode,
  value,
  initialPickerValue,
  maxValue,
  scheme,
  onChange,
  children,
}: DateInputProps) {
  const [isPickerVisible, setPickerVisible] = useState(false);
  const pickerValue = value || (initialPickerValue ?? toWallClock(new Date(), mode));
  const range = {
    value: fromWallClock(pickerValue),
    minimumDate: fromWallClock(MIN_VALUE),
    maximumDate: maxValue ? fromWallClock(maxValue) : undefined,
  };
  const handleValueChange = (_: unknown, picked: Date) => onChange(toWallClock(picked, mode));

  // Android has no combined picker, so the time picker opens after the date picker.
  const openTimePicker = (_: unknown, day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: handleValueChange });

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...range,
        mode: 'date',
        startOnYearSelection: mode === 'date',
        onValueChange: mode === 'date' ? handleValueChange : openTimePicker,
      });
    } else {
      // The iOS spinner emits only on change, so its initial value is committed when it opens.
      onChange(pickerValue);
      setPickerVisible(!isPickerVisible);
    }
  }

  return (
    <>
      <TouchableOpacity
        accessibilityRole="button"
        aria-label={label}
        aria-valuetext={value && formatWallClock(value, mode)}
        activeOpacity={0.7}
        onPress={openPicker}
      >
        {children}
      </TouchableOpacity>
      {isPickerVisible && (
        <DateTimePicker
          {...range}
          mode={mode}
          display="spinner"
          themeVariant={scheme}
          style={{ alignSelf: 'center' }}
          onValueChange={handleValueChange}
        />
      )}
    </>
  );
}
