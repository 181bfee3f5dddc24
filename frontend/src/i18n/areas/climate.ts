import { defineMessages } from '../defineMessages';

// `elidedRange` applies when the first month starts with a vowel.
export const climate = defineMessages({
  en: {
    title: 'When to go',
    loading: 'Loading the climate',
    loadFailed: 'The climate couldn’t be loaded.',
    unavailableOffline: 'Climate unavailable offline',
    pair: '{{first}} and {{last}}',
    best: {
      label: 'Best',
      list: 'Best in {{months}}.',
      range: 'Best from {{first}} to {{last}}.',
      elidedRange: 'Best from {{first}} to {{last}}.',
    },
    avoid: {
      label: 'Avoid',
      list: 'Avoid {{months}}.',
      range: 'Avoid {{first}} to {{last}}.',
      elidedRange: 'Avoid {{first}} to {{last}}.',
    },
    avoidAllYear: 'Conditions are harsh all year round.',
    chart: 'Climate score by month',
    score: 'score {{score}} out of 100',
    facts: {
      high: 'High',
      low: 'Low',
      rain: 'Rain',
      sunshine: 'Sun',
      days_one: '{{count}}\u00A0day',
      days_other: '{{count}}\u00A0days',
      rainyDays_one: '{{count}}\u00A0rainy day',
      rainyDays_other: '{{count}}\u00A0rainy days',
    },
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    source: 'Averages {{elevation}} · from Météo-France, 1991–2020',
    extrapolated:
      'High mountain: these are rough estimates, and say nothing about snow, ice or access.',
  },
  fr: {
    title: 'Quand y aller',
    loading: 'Chargement du climat',
    loadFailed: 'Impossible de charger le climat.',
    unavailableOffline: 'Climat indisponible hors ligne',
    pair: '{{first}} et {{last}}',
    best: {
      label: 'Idéal',
      list: 'Idéal en {{months}}.',
      range: 'Idéal de {{first}} à {{last}}.',
      elidedRange: 'Idéal d’{{first}} à {{last}}.',
    },
    avoid: {
      label: 'À éviter',
      list: 'À éviter en {{months}}.',
      range: 'À éviter de {{first}} à {{last}}.',
      elidedRange: 'À éviter d’{{first}} à {{last}}.',
    },
    avoidAllYear: 'Les conditions sont rudes toute l’année.',
    chart: 'Note du climat par mois',
    score: 'note de {{score}} sur 100',
    facts: {
      high: 'Max.',
      low: 'Min.',
      rain: 'Pluie',
      sunshine: 'Soleil',
      days_one: '{{count}}\u00A0jour',
      days_other: '{{count}}\u00A0jours',
      rainyDays_one: '{{count}}\u00A0jour de pluie',
      rainyDays_other: '{{count}}\u00A0jours de pluie',
    },
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    source: 'Moyennes {{elevation}} · d’après Météo-France, 1991–2020',
    extrapolated:
      'Haute montagne\u00A0: ces valeurs sont approximatives et ne disent rien de la neige, de la glace ni des accès.',
  },
});
