import {createContext, type RefObject} from 'react';
import type {ScrollView, TextInput, View} from 'react-native';
import {spacing} from '../../theme/tokens';

interface RegisteredField {
  view: RefObject<View | null>;
  input?: RefObject<TextInput | null>;
}

/** Knows where a form's fields are, to scroll to an error and to move the focus. */
export function createFieldRegistry() {
  const fields = new Map<string, RegisteredField>();
  const scrollRef: RefObject<ScrollView | null> = {current: null};
  const contentRef: RefObject<View | null> = {current: null};

  function measureTop(view: View | null): Promise<number> {
    return new Promise(resolve => {
      if (view && contentRef.current) {
        view.measureLayout(
          contentRef.current,
          (_left, top) => resolve(top),
          () => resolve(Infinity),
        );
      } else {
        resolve(Infinity);
      }
    });
  }

  async function listFieldsFromTop() {
    const positionedFields = await Promise.all(
      [...fields].map(async ([name, field]) => ({
        name,
        ...field,
        top: await measureTop(field.view.current),
      })),
    );
    return positionedFields.sort((left, right) => left.top - right.top);
  }

  return {
    scrollRef,
    contentRef,
    hasField: (name: string) => fields.has(name),
    /** Returns the function that unregisters the field. */
    registerField(name: string, field: RegisteredField) {
      fields.set(name, field);
      return () => {
        fields.delete(name);
      };
    },
    async scrollToFirstField(names: string[]) {
      const field = (await listFieldsFromTop()).find(({name}) =>
        names.includes(name),
      );
      if (field) {
        scrollRef.current?.scrollTo({y: Math.max(field.top - spacing.xl, 0)});
      }
    },
    async focusNextInput(currentName: string) {
      const inputFields = (await listFieldsFromTop()).filter(
        field => field.input,
      );
      const nextField =
        inputFields[
          inputFields.findIndex(({name}) => name === currentName) + 1
        ];
      if (nextField) {
        nextField.input?.current?.focus();
      } else {
        fields.get(currentName)?.input?.current?.blur();
      }
    },
  };
}

export type FieldRegistry = ReturnType<typeof createFieldRegistry>;

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);
