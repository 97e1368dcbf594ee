import type {FormikProps, FormikValues} from 'formik';
import {useEffect, useRef} from 'react';

function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Copies changes of `storedValues`, such as a sync makes, into the fields that the user has not edited.
 * Otherwise saving the open form would undo them.
 */
export function useFollowStoredValues<Values extends FormikValues>(
  formik: FormikProps<Values>,
  storedValues: Values,
  isPaused: boolean,
): void {
  const followedValues = useRef(storedValues);
  useEffect(() => {
    const {values, touched, submitCount} = formik;
    const previousValues = followedValues.current;
    if (isPaused || isSameValue(previousValues, storedValues)) {
      return;
    }
    const editedEntries = Object.entries(values).filter(
      ([name, value]) => !isSameValue(value, previousValues[name]),
    );
    followedValues.current = storedValues;
    formik.resetForm({values: storedValues, touched, submitCount});
    formik.setValues({...storedValues, ...Object.fromEntries(editedEntries)});
  });
}
