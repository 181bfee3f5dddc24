import { defineMessages } from '../defineMessages';

export const community = defineMessages({
  en: {
    subtitle: 'Share the places you love',
    submitPlace: 'Share a place',
    segmentsLabel: 'Community sections',
    segments: { challenge: 'Challenge', queue: 'Review queue', places: 'New places' },
    unnamedAuthor: 'An explorer',
    queue: {
      introduction: 'Recent photos and reviews by other explorers. Your votes keep them reliable.',
      openPhoto: 'Open the photo of {{placeName}}',
      emptyTitle: 'Nothing to check',
      emptyMessage:
        'Other explorers’ photos and reviews will appear here. Meanwhile, add your own.',
    },
    places: {
      sharedBy: 'Shared by {{name}} · {{date}}',
      sharedOn: 'Shared on {{date}}',
      emptyTitle: 'No new places yet',
      emptyMessage: 'Know a spot that isn’t listed? Be the first to share one.',
    },
  },
  fr: {
    subtitle: 'Partagez les lieux que vous aimez',
    submitPlace: 'Proposer un lieu',
    segmentsLabel: 'Rubriques de la communauté',
    segments: { challenge: 'Défi', queue: 'À vérifier', places: 'Nouveautés' },
    unnamedAuthor: 'Un membre',
    queue: {
      introduction: 'Les photos et avis récents des autres membres. Vos votes les rendent fiables.',
      openPhoto: 'Ouvrir la photo\u00A0: {{placeName}}',
      emptyTitle: 'Rien à vérifier',
      emptyMessage:
        'Les photos et avis des autres membres apparaîtront ici. En attendant, ajoutez les vôtres.',
    },
    places: {
      sharedBy: 'Partagé par {{name}} · {{date}}',
      sharedOn: 'Partagé le {{date}}',
      emptyTitle: 'Pas encore de nouveau lieu',
      emptyMessage: 'Vous connaissez un coin qui manque\u00A0? Faites-le découvrir.',
    },
  },
});
