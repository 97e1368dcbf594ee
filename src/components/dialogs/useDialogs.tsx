import {useContext, useMemo} from 'react';
import type {IsoDate} from '../../domain/records';
import {ChoiceList, type Choice} from './ChoiceList';
import {ConfirmationContent, type Confirmation} from './ConfirmationContent';
import {DatePickerContent} from './DatePickerContent';
import {ShowDialogContext, type ShowDialog} from './DialogProvider';

export type MenuItem = Omit<Choice<unknown>, 'value'> & {onPress(): void};

function createDialogs(showDialog: ShowDialog) {
  function chooseValue<Value>(
    title: string,
    choices: readonly Choice<Value>[],
    selectedValue?: Value,
  ) {
    return showDialog<Value>(title, close => (
      <ChoiceList
        choices={choices}
        selectedValue={selectedValue}
        onChoose={close}
      />
    ));
  }

  return {
    showDialog,
    chooseValue,
    async confirmAction(confirmation: Confirmation): Promise<boolean> {
      const isConfirmed = await showDialog<boolean>(
        confirmation.title,
        close => <ConfirmationContent {...confirmation} onAnswer={close} />,
      );
      return isConfirmed === true;
    },
    /** An item that is `false` is left out, so that callers can write `condition && {...}`. */
    async showMenu(
      title: string,
      items: readonly (MenuItem | false)[],
    ): Promise<void> {
      const choices = items.flatMap(item =>
        item ? {...item, value: item} : [],
      );
      (await chooseValue<MenuItem>(title, choices))?.onPress();
    },
    pickDate(title: string, selectedDate: IsoDate) {
      return showDialog<IsoDate>(title, close => (
        <DatePickerContent selectedDate={selectedDate} onPick={close} />
      ));
    },
  };
}

/** Every dialog resolves with `undefined`, or `false`, when the user dismisses it. */
export function useDialogs() {
  const showDialog = useContext(ShowDialogContext);
  if (!showDialog) {
    throw new Error('useDialogs requires a DialogProvider ancestor');
  }
  return useMemo(() => createDialogs(showDialog), [showDialog]);
}
