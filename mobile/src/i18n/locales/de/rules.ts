import type { Dictionary } from '../../dictionary';

export const rules: Dictionary['rules'] = {
  title: 'Regeln',
  order:
    'Die erste passende Regel bestimmt die Art einer neuen Fahrt. Was Sie selbst festlegen, bleibt immer bestehen.',
  damaged: 'Beschädigte Regel',
  stopped:
    'Eine Regel oder ein Ort ist beschädigt. Bis das behoben ist, werden manche Fahrten nicht zugeordnet.',
  empty: 'Noch keine Regeln',
  emptyText: 'Eine Regel ordnet wiederkehrende Fahrten für Sie zu.',
  add: 'Regel hinzufügen',
  edit: 'Regel bearbeiten',
  name: 'Name',
  purpose: 'Fahrtart',
  where: 'Wo',
  from: 'Von',
  to: 'Nach',
  anywhere: 'Beliebig',
  when: 'Wann',
  weekdays: 'Wochentage',
  weekdaysHint: 'Ohne Auswahl gilt die Regel jeden Tag.',
  timeFrom: 'Abfahrt ab',
  timeTo: 'Abfahrt vor',
  timeHint: 'Für jede Uhrzeit beide leer lassen. Die Spanne darf über Mitternacht gehen.',
  fills: 'Außerdem eintragen (optional)',
  note: 'Reisezweck',
  client: 'Kunde oder Projekt',
  moveUp: 'Nach oben: {{name}}',
  moveDown: 'Nach unten: {{name}}',
  switch: 'Regel verwenden: {{name}}',
  delete: 'Regel löschen',
  deleteText: 'Fahrten, die diese Regel zugeordnet hat, behalten ihre Fahrtart.',
  commute: {
    offer: 'Zuhause ↔ Arbeit als Arbeitsweg zählen',
    toWork: 'Von zu Hause zur Arbeit',
    toHome: 'Von der Arbeit nach Hause',
  },
  unset: {
    home: {
      text: 'Ihr Zuhause ist nicht festgelegt. Regeln, die es verwenden, greifen daher nicht.',
      action: 'Zuhause festlegen',
    },
    work: {
      text: 'Ihre Arbeitsstätte ist nicht festgelegt. Regeln, die sie verwenden, greifen daher nicht.',
      action: 'Arbeit festlegen',
    },
  },
  apply: {
    title: 'Auf nicht zugeordnete Fahrten anwenden',
    nothing: 'Keine nicht zugeordnete Fahrt passt zu einer Regel.',
    preview_one: '{{count}} Fahrt wird geändert',
    preview_other: '{{count}} Fahrten werden geändert',
    text: 'Bereits zugeordnete Fahrten bleiben unverändert, ebenso rekonstruierte Fahrten von über einer Stunde.',
    confirm: 'Anwenden',
    done_one: '{{count}} Fahrt geändert',
    done_other: '{{count}} Fahrten geändert',
  },
};
