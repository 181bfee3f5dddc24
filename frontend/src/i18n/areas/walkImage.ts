import { defineMessages } from '../defineMessages';

export const walkImage = defineMessages({
  en: {
    title: 'Share an image',
    note: 'The image shows the shape of your track, without a map or coordinates.',
    share: 'Share the image',
    failed: 'The image couldn’t be shared. Try again.',
    movingTime: 'Moving time',
  },
  fr: {
    title: 'Partager une image',
    note: 'L’image montre la forme de votre trace, sans carte ni coordonnées.',
    share: 'Partager l’image',
    failed: 'Impossible de partager l’image. Réessayez.',
    movingTime: 'En mouvement',
  },
});
