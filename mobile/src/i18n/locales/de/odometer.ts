import type { Dictionary } from '../../dictionary';

export const odometer: Dictionary['odometer'] = {
  taxYear: 'Steuerjahr',
  car: 'Fahrzeug',
  noCar: 'Noch kein Fahrzeug verbunden',
  linkCar: 'Fahrzeug verbinden',
  empty: 'Keine Kilometerstände in diesem Jahr',
  emptyText: 'Ein neu verbundenes Fahrzeug meldet seinen ersten Stand, sobald es aufwacht.',
  graph: 'Verlauf des Kilometerstands, von {{from}} bis {{to}}',
  marker: 'Lücke am {{date}}: {{distance}}',
  reconciliation: 'Abgleich',
  lines: {
    startOdoKm: 'Stand zu Jahresbeginn',
    endOdoKm: 'Endstand',
    differenceKm: 'Differenz',
    tripsKm: 'Summe der Fahrten',
    pendingKm: 'Noch in keiner Fahrt',
    mismatchKm: 'Abweichung',
  },
  reconciles: 'Die Fahrten stimmen mit dem Kilometerstand überein.',
  mismatch:
    'Die Fahrten stimmen nicht mit dem Kilometerstand überein. Melden Sie das vor Ihrer Steuererklärung.',
  gaps_one: '{{count}} Lücke',
  gaps_other: '{{count}} Lücken',
  gapsText:
    'Das Fahrzeug fuhr, während wir es nicht auslesen konnten. Diese Fahrten wurden aus dem Kilometerstand rekonstruiert.',
  moreGaps: 'Frühere Lücken anzeigen',
};
