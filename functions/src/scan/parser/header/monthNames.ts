import { foldText } from '../text';

/** For each month: English, Thai, then other spellings in European languages and Malay. */
const MONTH_NAMES = [
  'jan january ม.ค. มกราคม januar januari janv janvier ene enero',
  'feb february ก.พ. กุมภาพันธ์ februar februari fév févr février febrero',
  'mar march มี.ค. มีนาคม märz mrz mrt maart mars marzo mac maret',
  'apr april เม.ย. เมษายน avr avril abr abril',
  'may พ.ค. พฤษภาคม mai mei mayo',
  'jun june มิ.ย. มิถุนายน juni juin junio',
  'jul july ก.ค. กรกฎาคม juli juil juillet julio',
  'aug august ส.ค. สิงหาคม augustus août ago agosto agu ags agustus ogos',
  'sep sept september ก.ย. กันยายน septembre septiembre',
  'oct october ต.ค. ตุลาคม okt oktober octobre octubre',
  'nov november พ.ย. พฤศจิกายน novembre noviembre',
  'dec december ธ.ค. ธันวาคม dez dezember décembre dic diciembre des desember',
];

const MONTH_BY_NAME = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    names.split(' ').map(name => [getMonthKey(name), index + 1] as const),
  ),
);

/** Returns the month's number from 1 to 12, or null if `name` is not a month. */
export function parseMonthName(name: string): number | null {
  return MONTH_BY_NAME.get(getMonthKey(name)) ?? null;
}

/** Folding drops the vowel mark that alone tells มี.ค. (March) from ม.ค. (January). */
function getMonthKey(name: string): string {
  return foldText(name.replace(/^ม[ิีึื]/, 'มม'));
}
