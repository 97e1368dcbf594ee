import {FormikProvider, type FormikValues} from 'formik';
import {Screen} from '../Screen';
import type {ScreenFrameProps} from '../ScreenFrame';
import {FieldRegistryContext} from './fieldRegistry';
import type {AppForm} from './useAppForm';

/** A `Screen` whose fields are bound to `form` by their `name`. */
export function FormScreen<Values extends FormikValues>({
  form,
  ...screenProps
}: ScreenFrameProps & {form: AppForm<Values>}) {
  return (
    <FormikProvider value={form.formik}>
      <FieldRegistryContext value={form.registry}>
        <Screen
          {...screenProps}
          scrollRef={form.registry.scrollRef}
          contentRef={form.registry.contentRef}
        />
      </FieldRegistryContext>
    </FormikProvider>
  );
}
