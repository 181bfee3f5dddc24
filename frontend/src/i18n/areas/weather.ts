import { defineMessages } from '../defineMessages';

export const weather = defineMessages({
  en: {
    title: { forecast: 'Weather here', climatology: 'Typical weather' },
    loading: 'Loading the weather',
    unavailableOffline: 'Weather unavailable offline',
    loadFailed: 'The weather couldn’t be loaded.',
    lastUpdated: 'Saved weather, last updated {{time}}',
    today: 'Today',
    todayShort: 'Today',
    uv: 'UV\u00A0{{index}}',
    score: {
      all: '3 good days ahead',
      some_one: '{{count}} good day in 3',
      some_other: '{{count}} good days in 3',
      typical: 'Usually good now',
    },
    condition: {
      clear: 'Sunny',
      partly_cloudy: 'Partly cloudy',
      cloudy: 'Cloudy',
      light_rain: 'Light rain',
      rain: 'Rain',
      snow: 'Snow',
    },
    dayLabel:
      '{{day}}: {{condition}}, {{low}} to {{high}}, wind {{wind}}, precipitation {{precipitation}}, UV index {{uvIndex}}',
    favorable: 'Good day',
    favorableRule:
      'Good day: a high of {{minHigh}} to {{maxHigh}}, under {{precipitation}} of rain, wind under {{wind}}',
    highMountain: 'High mountain: wind on summits and ridges can be much stronger than shown',
    refresh: 'Refresh',
    forecast: 'Forecast',
    typical: 'Typical for the season, not a forecast',
    sunrise: 'Sunrise {{time}}',
    sunset: 'Sunset {{time}}',
    estimatedElevation: 'about {{elevation}}',
    source: {
      forecast: 'Forecast for {{elevation}} · {{publishers}} · updated {{time}}',
      demo: 'Demo weather for {{elevation}}: generated, not a real forecast',
      climatology: 'Monthly averages for {{elevation}}, from Météo-France normals',
      uv: 'UV is an estimate',
    },
    card: {
      forecast: '{{high}}',
      climatology: 'Usually {{high}}',
      forecastLabel: '{{high}} today, {{condition}}',
      climatologyLabel: 'Usually {{high}} at this time of year, {{condition}}',
    },
    outlook: {
      forecast: '{{precipitation}}, {{high}}, {{wind}}',
      climatology: 'Usually {{high}} this season',
      dry: 'Dry',
      wind: { light: 'light wind', moderate: 'breezy', strong: 'strong wind' },
    },
    toggle: {
      forecast: 'Good weather next 3 days',
      climatology: 'Usually good this season',
      unknown: 'Good weather',
    },
  },
  fr: {
    title: { forecast: 'Météo sur place', climatology: 'Temps de saison' },
    loading: 'Chargement de la météo',
    unavailableOffline: 'Météo indisponible hors ligne',
    loadFailed: 'Impossible de charger la météo.',
    lastUpdated: 'Météo enregistrée, dernière mise à jour le {{time}}',
    today: 'Aujourd’hui',
    todayShort: 'Auj.',
    uv: 'UV\u00A0{{index}}',
    score: {
      all: '3 beaux jours à venir',
      some_one: '{{count}} beau jour sur 3',
      some_other: '{{count}} beaux jours sur 3',
      typical: 'Saison favorable',
    },
    condition: {
      clear: 'Ensoleillé',
      partly_cloudy: 'Éclaircies',
      cloudy: 'Nuageux',
      light_rain: 'Pluie faible',
      rain: 'Pluie',
      snow: 'Neige',
    },
    dayLabel:
      '{{day}}\u00A0: {{condition}}, de {{low}} à {{high}}, vent {{wind}}, précipitations {{precipitation}}, indice UV {{uvIndex}}',
    favorable: 'Belle journée',
    favorableRule:
      'Belle journée\u00A0: maximale de {{minHigh}} à {{maxHigh}}, moins de {{precipitation}} de pluie, vent sous {{wind}}',
    highMountain:
      'Haute montagne\u00A0: sur les sommets et les crêtes, le vent peut être bien plus fort qu’indiqué',
    refresh: 'Actualiser',
    forecast: 'Prévision',
    typical: 'Valeurs de saison, pas une prévision',
    sunrise: 'Lever {{time}}',
    sunset: 'Coucher {{time}}',
    estimatedElevation: 'environ {{elevation}}',
    source: {
      forecast: 'Prévision à {{elevation}} d’altitude · {{publishers}} · mise à jour le {{time}}',
      demo: 'Météo de démo à {{elevation}} d’altitude\u00A0: données fictives',
      climatology:
        'Moyennes mensuelles à {{elevation}} d’altitude, d’après les normales de Météo-France',
      uv: 'L’indice UV est estimé',
    },
    card: {
      forecast: '{{high}}',
      climatology: 'En général {{high}}',
      forecastLabel: '{{high}} aujourd’hui, {{condition}}',
      climatologyLabel: 'En général {{high}} en cette saison, {{condition}}',
    },
    outlook: {
      forecast: '{{precipitation}}, {{high}}, {{wind}}',
      climatology: 'En général {{high}} en cette saison',
      dry: 'Sec',
      wind: { light: 'vent faible', moderate: 'vent modéré', strong: 'vent fort' },
    },
    toggle: {
      forecast: 'Beau temps sur\u00A03\u00A0jours',
      climatology: 'Souvent beau en cette saison',
      unknown: 'Beau temps',
    },
  },
});
