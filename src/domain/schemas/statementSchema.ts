import Joi from 'joi';
import type {Cents, IsoDate} from '../records';
import {dateSchema, signedAmountSchema} from './fieldSchemas';

/** What the user copies from a bank statement in order to reconcile. */
export interface Statement {
  date: IsoDate;
  endingBalance: Cents;
}

export const statementSchema = Joi.object<Statement>({
  date: dateSchema.required(),
  endingBalance: signedAmountSchema.required(),
});
