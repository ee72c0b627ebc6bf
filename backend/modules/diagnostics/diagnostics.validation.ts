import Joi from 'joi';

import {
  ERRORS_KEPT,
  FRAMES_KEPT,
  PROGRAM_WORD,
  type PhoneError,
} from '../../../domain/records/diagnostics';
import { instant, shape, wholeNumber } from '../../core/schemas';

const programWord = Joi.string()
  .pattern(PROGRAM_WORD)
  .message('{{#label}} must be a name from the program, of at most 120 characters');

export const phoneErrors = Joi.array()
  .max(ERRORS_KEPT)
  .items(
    shape<PhoneError>({
      where: programWord,
      name: programWord,
      code: programWord.allow(null),
      stack: Joi.array().max(FRAMES_KEPT).items(programWord),
      count: wholeNumber(Number.MAX_SAFE_INTEGER),
      lastAt: instant,
    }),
  )
  .description("The phone's latest kinds of error, newest first");
