/** Texts that a spreadsheet would take for something else, in some country. */
export const VALUE_LOOKALIKES =
  '0042|1-2|1e5|3/4|1.2.26|12:30|3 PM|50%|$5|20 kr|(7)|1,5|1234567890123456789|March 2026|1. Mai|Okt 26|2026-03-09T08:00:00|TRUE|wahr|#N/A'.split(
    '|',
  );

/** Texts that are close to those, and that a spreadsheet leaves alone. */
export const CODES = ['A1', 'P-1042', 'E5', 't 12:30', 'A 7/2026'];
