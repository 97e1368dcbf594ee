import {getIn, useFormikContext} from 'formik';
import {useContext, useEffect, useRef, type RefObject} from 'react';
import type {TextInput, View} from 'react-native';
import {FieldRegistryContext} from './fieldRegistry';

/** Binds a control to the field `name` of the enclosing `FormScreen`. Attach `viewRef` to the control's outer view. */
export function useFormField<Value>(
  name: string,
  inputRef?: RefObject<TextInput | null>,
) {
  const formik = useFormikContext<object>();
  const registry = useContext(FieldRegistryContext);
  const viewRef = useRef<View>(null);
  useEffect(
    () => registry?.registerField(name, {view: viewRef, input: inputRef}),
    [registry, name, inputRef],
  );

  const value: Value = getIn(formik.values, name);
  // A field that the user only passed through is not flagged before the first submit.
  const isErrorVisible =
    formik.submitCount > 0 ||
    (getIn(formik.touched, name) === true && value !== '');
  return {
    value,
    viewRef,
    error: isErrorVisible
      ? (formik.errors as Record<string, string>)[name]
      : undefined,
    setValue: (nextValue: Value) => formik.setFieldValue(name, nextValue),
    markTouched: () => formik.setFieldTouched(name, true, false),
    focusNextInput: () => registry?.focusNextInput(name),
  };
}
