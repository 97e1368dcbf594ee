import {usePreventRemove} from '@react-navigation/native';
import {useFormik, type FormikErrors, type FormikValues} from 'formik';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import type {ValidationIssue} from '../../domain/validation';
import {describeValidationIssue} from '../../locales/describeError';
import {useAppNavigation} from '../../navigation/routes';
import type {ServiceContext} from '../../services/context';
import {useDialogs} from '../dialogs/useDialogs';
import {showToast} from '../Toast';
import {useAction} from '../useAction';
import {createFieldRegistry} from './fieldRegistry';
import {useFollowStoredValues} from './useFollowStoredValues';

interface Options<Values> {
  /** The stored record as form values. When it changes, the fields that the user has not edited follow it. */
  initialValues: Values;
  /** An issue's path is the `name` of the field that shows it. */
  findIssues(values: Values): ValidationIssue[];
}

/** The errors are keyed by whole path, so that `splits` and `splits.0.amount` can both have one. The first issue of a path wins. */
function describeIssues(issues: ValidationIssue[]): Record<string, string> {
  return Object.fromEntries(
    [...issues]
      .reverse()
      .map(issue => [issue.path, describeValidationIssue(issue)]),
  );
}

/** Formik, with the app's validation, a guard against double submits, and a question before changes are discarded. */
export function useAppForm<Values extends FormikValues>({
  initialValues,
  findIssues,
}: Options<Values>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const [registry] = useState(createFieldRegistry);
  const [frozenInitialValues] = useState(initialValues);
  const isLeaving = useRef(false);
  const formik = useFormik({
    initialValues: frozenInitialValues,
    validate: values =>
      describeIssues(findIssues(values)) as FormikErrors<Values>,
    // `submitWith` below does the work, because one form can have several submit buttons.
    onSubmit: async () => true,
  });

  usePreventRemove(formik.dirty, async ({data}) => {
    const canLeave =
      isLeaving.current ||
      (await dialogs.confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  const [submitWith, isSubmitting] = useAction(
    async (
      context,
      handleValues: (
        context: ServiceContext,
        values: Values,
      ) => Promise<unknown>,
    ) => {
      if (isLeaving.current) {
        return;
      }
      if (await formik.submitForm()) {
        await handleValues(context, formik.values);
        return;
      }
      const errors = describeIssues(findIssues(formik.values));
      const unplacedError = Object.entries(errors).find(
        ([name]) => !registry.hasField(name),
      );
      if (unplacedError) {
        showToast(unplacedError[1], 'danger');
      } else {
        AccessibilityInfo.announceForAccessibility(
          Object.values(errors).join('. '),
        );
      }
      registry.scrollToFirstField(Object.keys(errors));
    },
  );

  useFollowStoredValues(
    formik,
    initialValues,
    isSubmitting || isLeaving.current,
  );

  /** Leaves the screen without the discard question. The form accepts no further submit. */
  function leaveForm(navigateAway: () => void = navigation.goBack) {
    isLeaving.current = true;
    navigateAway();
  }

  return {
    formik,
    values: formik.values,
    registry,
    submitWith,
    isSubmitting,
    leaveForm,
  };
}

export type AppForm<Values extends FormikValues> = ReturnType<
  typeof useAppForm<Values>
>;
