import {formatDate} from '../../domain/dates';
import type {IsoDate} from '../../domain/records';
import {useDialogs} from '../dialogs/useDialogs';
import {SelectField} from './SelectField';

export function DateField({name, label}: {name: string; label: string}) {
  const dialogs = useDialogs();
  return (
    <SelectField<IsoDate>
      name={name}
      label={label}
      icon="event"
      formatValue={date => formatDate(date, 'ddd, MMM D, YYYY')}
      pickValue={date => dialogs.pickDate(label, date)}
    />
  );
}
