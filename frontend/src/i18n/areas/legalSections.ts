import { defineMessages } from '../defineMessages';

export const legalSections = defineMessages({
  en: {
    contact: {
      write: {
        title: 'Write to us',
        text: 'Email us with a question, a request about your data, an appeal against a moderation decision, or to report illegal content. If it concerns your account, write from the address you sign in with.',
      },
    },
    terms: {
      service: {
        title: 'The service',
        text: 'Vadrouille is a free guide to places in France, built from open data and its explorers’ contributions. It is provided by the publisher named below, and shows ads. It may change or be interrupted.',
      },
      safety: {
        title: 'Your safety',
        text: 'Places, maps and weather are for guidance only, and may be wrong or out of date. A listing doesn’t mean that access is safe or allowed. Check local conditions and official warnings, follow the signs, and respect private and protected land. In an emergency, call 112.',
      },
      account: {
        title: 'Your account',
        text: 'You only need an account to contribute. You must be 15 or over, or have a parent’s consent. Use your own email address, and a display name that impersonates nobody. You can delete your account at any time from your profile.',
      },
      content: {
        title: 'What you share',
        text: 'Share only your own photos and words, and your real experience. No advertising, no hateful, sexual or illegal content, and no recognisable person without their consent.',
      },
      license: {
        title: 'Your rights to it',
        text: 'Your contributions remain yours. You allow the publisher, free of charge and worldwide, to store, resize and show them in Vadrouille until you delete them. The name, position and description of a published place stay in the guide after you delete your account, without your name.',
      },
      moderation: {
        title: 'Moderation',
        text: 'An automatic check examines each place, photo, review and reply, and may refuse it or pass it to a moderator. A photo, review or reply flagged by {{flagCount}} explorers is hidden until a moderator decides. Moderators may edit or remove content, and suspend an account that breaks these terms. You are told why content was removed, and can appeal by email.',
      },
      law: {
        title: 'Applicable law',
        text: 'French law applies, without limiting the rights that you have as a consumer where you live.',
      },
    },
    privacy: {
      visitor: {
        title: 'Without an account',
        text: 'Your walks, checklists, favourites, road trips and settings stay on your device, and in its backup if you use one. To give a walk its elevation and weather, the app sends its line to our server, which neither stores nor logs it. When you download an offline map, our server keeps its area for a day after its last use. The area is linked to a coded form of your account or IP address only while the map is prepared. We keep no history of your searches, and use no advertising or analytics trackers. Ads receive neither your position nor any identifier.',
      },
      walks: {
        title: 'Your walks',
        text: 'The walks that you open, draw or record are kept on your device, without any heart rate or device data from their file. To show a walk’s elevation, weather and what is along it, the app sends its line to our server, without its name or times. It also sends the points of a walk you draw and the start of a loop. The server replies, and neither stores nor logs them. For a walk’s offline map, it keeps only a rounded area around the walk.\n\nA walk becomes public only if you publish it. A backup, a GPX file, an image or a message to someone is made on your device, and goes only where you send it. A backup isn’t encrypted.',
      },
      position: {
        title: 'Your position',
        text: 'If you allow it, your position is sent to our server to answer a request, such as a route or a sort by distance. To suggest places near you when Explore opens, and with a search, it is rounded to about 1 km. These positions are neither stored nor logged.\n\nOnly if you turn on danger alerts, the app also sends a position rounded to about 1 km while it is open or guiding you. We keep the latest one of each device, use it for 24 hours and then delete it. Turning alerts off or signing out deletes it at once.\n\nOnly while it guides you or records a walk, the app also reads your position with the screen locked, and keeps your route, progress and recording on your device. The last 20 routes you viewed also stay on your device for 7 days, for offline use.\n\nWe remove the location and other metadata from the photos you upload. The pin of a place you share is public.',
      },
      account: {
        title: 'With an account',
        text: 'To provide the service set out in the terms, we store your email address, display name, language and the dates on which you joined and accepted the terms, with your places, photos, reviews, replies, blocks, votes and reports and the moderation decisions about them. If content of yours is removed or hidden by flags, we keep a digital fingerprint of it until you delete your account, to recognise it if it is sent again.\n\nYour display name, month of joining and published contributions are public. A danger report is published with its position and without your name; if you delete your account, an active one stays without its note or photo. Other users, moderators included, never see your email address.',
      },
      security: {
        title: 'Security and crash reports',
        text: 'We have a legitimate interest in keeping Vadrouille safe and working. To limit abuse, we briefly count requests under a coded form of your IP or email address. When the app fails, it may send Bugsnag, which can process data outside the European Union, a report with the error, the app version and the device model, without your identity or position.',
      },
      recipients: {
        title: 'Who receives your data',
        text: 'The publisher named below is the data controller. Its hosting and email providers process data on its behalf. The automatic check of contributions runs on our own server. We never sell your data.',
      },
      retention: {
        title: 'How long we keep it',
        text: 'A sign-in code expires after {{codeLifetimeMin}} minutes, and a session after {{sessionTimeoutDays}} days without use. Notifications are kept for {{notificationRetentionDays}} days, and pass through no third-party notification service. The rest is kept until you delete it or your account. Published places then stay, without your name.',
      },
      rights: {
        title: 'Your rights',
        text: 'From your profile you can change your name, export your data and delete your account. To correct other data, object to its use or restrict it, email us. You can also complain to the CNIL, France’s data protection authority (cnil.fr).',
      },
    },
  },
  fr: {
    contact: {
      write: {
        title: 'Écrivez-nous',
        text: 'Envoyez-nous un e-mail pour poser une question, exercer vos droits, contester une décision de modération ou signaler un contenu illicite. S’il s’agit de votre compte, écrivez depuis votre adresse de connexion.',
      },
    },
    terms: {
      service: {
        title: 'Le service',
        text: 'Vadrouille est un guide gratuit de lieux en France, construit à partir de données ouvertes et des contributions de ses membres. Il est fourni par l’éditeur indiqué ci-dessous et affiche de la publicité. Il peut évoluer ou être interrompu.',
      },
      safety: {
        title: 'Votre sécurité',
        text: 'Les lieux, les cartes et la météo sont donnés à titre indicatif et peuvent être inexacts ou dépassés. La présence d’un lieu ne signifie pas que son accès est sûr ou autorisé. Consultez les conditions locales et les vigilances officielles, suivez la signalisation et respectez les terrains privés ou protégés. En cas d’urgence, appelez le 112.',
      },
      account: {
        title: 'Votre compte',
        text: 'Un compte n’est nécessaire que pour contribuer. Vous devez avoir au moins 15 ans, ou l’accord d’un parent. Utilisez votre propre adresse e-mail et un nom public qui n’usurpe l’identité de personne. Vous pouvez supprimer votre compte à tout moment depuis votre profil.',
      },
      content: {
        title: 'Ce que vous partagez',
        text: 'Ne partagez que vos propres photos, vos propres textes et votre expérience réelle. Pas de publicité, pas de contenu haineux, sexuel ou illicite, et aucune personne reconnaissable sans son accord.',
      },
      license: {
        title: 'Vos droits sur vos contributions',
        text: 'Vos contributions restent les vôtres. Vous autorisez l’éditeur, gratuitement et pour le monde entier, à les stocker, les redimensionner et les afficher dans Vadrouille jusqu’à ce que vous les supprimiez. Le nom, la position et la description d’un lieu publié restent dans le guide après la suppression de votre compte, sans votre nom.',
      },
      moderation: {
        title: 'Modération',
        text: 'Une vérification automatique examine chaque lieu, photo, avis et réponse, et peut le refuser ou le transmettre à la modération. Une photo, une réponse ou un avis signalé par {{flagCount}} membres est masqué jusqu’à une décision. La modération peut modifier ou retirer un contenu, et suspendre un compte qui enfreint ces conditions. Le motif d’un retrait vous est indiqué, et vous pouvez le contester par e-mail.',
      },
      law: {
        title: 'Droit applicable',
        text: 'Le droit français s’applique, sans limiter les droits dont vous bénéficiez comme consommateur dans votre pays de résidence.',
      },
    },
    privacy: {
      visitor: {
        title: 'Sans compte',
        text: 'Vos balades, listes, favoris, road trips et réglages restent sur votre appareil, et dans sa sauvegarde si vous l’avez activée. Pour calculer l’altitude et la météo d’une balade, l’application envoie son tracé à notre serveur, qui ne le conserve pas et ne le journalise pas. Quand vous téléchargez une carte hors ligne, notre serveur garde sa zone un jour après sa dernière utilisation. Elle n’est liée à une forme codée de votre compte ou de votre adresse IP que pendant la préparation de la carte. Nous ne gardons aucun historique de vos recherches et n’utilisons aucun traceur publicitaire ou de mesure d’audience. Les publicités ne reçoivent ni votre position ni aucun identifiant.',
      },
      walks: {
        title: 'Vos balades',
        text: 'Les balades que vous ouvrez, dessinez ou enregistrez sont gardées sur votre appareil, sans la fréquence cardiaque ni les données d’appareil de leur fichier. Pour afficher l’altitude d’une balade, sa météo et ce qui la jalonne, l’application envoie son tracé à notre serveur, sans son nom ni ses horaires. Elle envoie aussi les points d’une balade que vous dessinez et le départ d’une boucle. Le serveur répond sans les conserver ni les journaliser. Pour la carte hors ligne d’une balade, il ne garde qu’une zone arrondie qui l’entoure.\n\nUne balade ne devient publique que si vous la publiez. Une sauvegarde, un fichier GPX, une image ou un message à un proche sont créés sur votre appareil, et ne vont que là où vous les envoyez. Une sauvegarde n’est pas chiffrée.',
      },
      position: {
        title: 'Votre position',
        text: 'Si vous l’autorisez, votre position est envoyée à notre serveur pour répondre à une demande, par exemple un itinéraire ou un tri par distance. Pour suggérer des lieux proches à l’ouverture d’Explorer, et lors d’une recherche, elle est arrondie à 1\u00A0km environ. Ces positions ne sont ni conservées ni journalisées.\n\nSi vous activez les alertes de danger, et seulement dans ce cas, l’application, quand elle est ouverte ou vous guide, envoie aussi une position arrondie à 1\u00A0km environ. Nous gardons la dernière de chaque appareil, l’utilisons pendant 24\u00A0heures, puis la supprimons. Désactiver les alertes ou vous déconnecter la supprime aussitôt.\n\nPendant un guidage ou un enregistrement uniquement, l’application lit aussi votre position écran verrouillé, et garde l’itinéraire, votre progression et votre trace sur votre appareil. Les 20 derniers itinéraires consultés y restent aussi 7\u00A0jours, pour servir hors ligne.\n\nNous retirons la localisation et les autres métadonnées des photos que vous envoyez. Le repère d’un lieu que vous partagez est public.',
      },
      account: {
        title: 'Avec un compte',
        text: 'Pour fournir le service décrit dans les conditions, nous conservons votre adresse e-mail, votre nom public, votre langue et vos dates d’inscription et d’acceptation des conditions, ainsi que vos lieux, photos, avis, réponses, blocages, votes et signalements et les décisions de modération qui les concernent. Si l’un de vos contenus est retiré ou masqué après signalement, nous en gardons une empreinte numérique jusqu’à la suppression de votre compte, pour le reconnaître s’il est renvoyé.\n\nVotre nom public, votre mois d’inscription et vos contributions publiées sont visibles par tous. Un signalement de danger est publié avec sa position et sans votre nom. Si vous supprimez votre compte, un signalement en cours reste visible, sans son texte ni sa photo. Les autres utilisateurs, modération comprise, ne voient jamais votre adresse e-mail.',
      },
      security: {
        title: 'Sécurité et rapports d’erreur',
        text: 'Nous avons un intérêt légitime à garder Vadrouille sûr et fiable. Pour limiter les abus, nous comptons brièvement les requêtes sous une forme codée de votre adresse IP ou e-mail. En cas de panne, l’application peut envoyer à Bugsnag, qui peut traiter des données hors de l’Union européenne, un rapport contenant l’erreur, la version de l’application et le modèle de l’appareil, sans votre identité ni votre position.',
      },
      recipients: {
        title: 'Qui reçoit vos données',
        text: 'L’éditeur indiqué ci-dessous est responsable du traitement. Son hébergeur et son prestataire d’e-mail traitent les données pour son compte. La vérification automatique des contributions s’effectue sur notre propre serveur. Nous ne vendons jamais vos données.',
      },
      retention: {
        title: 'Durée de conservation',
        text: 'Un code de connexion expire après {{codeLifetimeMin}} minutes, et une session après {{sessionTimeoutDays}} jours d’inactivité. Les notifications sont conservées {{notificationRetentionDays}} jours et ne transitent par aucun service de notification tiers. Le reste est conservé jusqu’à ce que vous le supprimiez, ou que vous supprimiez votre compte. Les lieux publiés restent alors en ligne, sans votre nom.',
      },
      rights: {
        title: 'Vos droits',
        text: 'Depuis votre profil, vous pouvez changer de nom, exporter vos données et supprimer votre compte. Pour rectifier d’autres données, vous opposer à leur traitement ou le limiter, écrivez-nous. Vous pouvez aussi adresser une réclamation à la CNIL (cnil.fr).',
      },
    },
  },
});
