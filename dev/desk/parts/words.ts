import { createFormat } from '../../../utils/format';
import { browserLocale } from '../../browser/standInPhone';

export const format = createFormat(browserLocale());

/** `off_road` as "Off road". */
export const inWords = (code: string) =>
  code.charAt(0).toUpperCase() + code.slice(1).replaceAll('_', ' ');
