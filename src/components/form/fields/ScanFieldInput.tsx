import { useState } from 'react';
import { Keyboard } from 'react-native';

import { normalizeCodeText, removeSymbologyIdentifier } from '../../../lib/barcode';
import { validateFieldValue } from '../../../lib/fields';
import { IconButton, LabeledInput } from '../..';
import { ScannerModal } from '../../capture/ScannerModal';
import { useFieldValue, type FieldInputProps } from './useFieldValue';

/** Takes a code from the camera, the keyboard or a keyboard-wedge scanner, under the same pattern. */
export function ScanFieldInput(props: FieldInputProps) {
  const { text, captions, setValue, validateValue } = useFieldValue(props);
  const [isScanning, setIsScanning] = useState(false);
  const [rejectedCode, setRejectedCode] = useState<string>();

  function finishTyping() {
    const code = normalizeCodeText(text);
    if (code !== text) setValue(code);
    validateValue(code);
  }

  function openScanner() {
    Keyboard.dismiss();
    setRejectedCode(undefined);
    setIsScanning(true);
  }

  function acceptCode(code: string): string | undefined {
    const message = validateFieldValue(props.field, code);
    if (message) {
      setRejectedCode(code);
      return message;
    }
    setValue(code);
    setIsScanning(false);
    return undefined;
  }

  function closeScanner() {
    setIsScanning(false);
    // Explains why the field is still empty.
    if (rejectedCode && text === '') validateValue(rejectedCode);
  }

  return (
    <>
      <LabeledInput
        {...captions}
        placeholder="Scan or type"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={(nextText) => setValue(removeSymbologyIdentifier(nextText))}
        onBlur={finishTyping}
        onSubmitEditing={finishTyping}
        trailing={
          <IconButton
            icon="scan-outline"
            label={`Scan ${captions.label}`}
            color="primaryText"
            onPress={openScanner}
          />
        }
      />
      <ScannerModal
        isVisible={isScanning}
        title={captions.label}
        onClose={closeScanner}
        onCode={acceptCode}
      />
    </>
  );
}
