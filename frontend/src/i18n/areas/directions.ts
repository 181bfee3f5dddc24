import { defineMessages } from '../defineMessages';

export const directions = defineMessages({
  en: {
    title: 'Directions',
    toTrailhead: 'Directions to the trailhead',
    mapLabel: 'Route map: {{name}}',
    start: 'Start',
    leaveToday: 'Leave today',
    otherDay: 'Route for {{day}}. Road closures may differ on another day.',
    parking: {
      option: 'Drive to the car park, {{distance}} from the destination',
      destination: '{{name}} (car park)',
    },
    detour: 'Takes a detour: the direct way is closed on this date.',
    options: {
      title: 'Route options',
      toll: 'Avoid tolls',
      ferry: 'Avoid ferries',
      motorway: 'Avoid motorways',
      hint: 'Applies to all your directions and road trips. If there is no other way, the route says so.',
    },
    locating: 'Finding your position…',
    calculating: 'Finding the best route…',
    steps: 'Steps',
    gain: 'D+\u00A0{{elevation}}',
    mode: { label: 'Travel mode', walk: 'Walk', car: 'Car' },
    origin: {
      title: 'Choose a starting point',
      hint: 'Tap the map where you will set off.',
      mapLabel: 'Map for choosing a starting point',
      marker: 'Starting point',
      position: 'From your position',
      picked: 'From the point you chose',
      named: 'From {{name}}',
      change: 'Change',
      changeLabel: 'Change the starting point',
      confirm: 'Start from here',
      usePosition: 'Use my position',
      denied: 'Location is off, so choose your starting point on the map.',
      unavailable: 'We couldn’t find your position. Choose your starting point on the map.',
    },
    demo: 'Demo route: these roads are made up. Don’t follow them.',
    reused: {
      title: 'Saved route',
      reason: 'We can’t get a new route, so here is one saved earlier.',
      position: {
        onRoute: 'You’re on it, with {{remaining}} to go.',
        nearRoute: 'It passes {{offset}} away, with {{remaining}} to go from there.',
      },
      picked: {
        onRoute: 'It runs {{remaining}} from the starting point.',
        nearRoute:
          'It passes {{offset}} from the starting point, with {{remaining}} to go from there.',
      },
      walk: 'Use the saved walking route',
      car: 'Use the saved driving route',
    },
    straightLine: {
      title: '{{distance}} {{direction}} ({{bearing}}°)',
      message:
        'This is a straight line, not a route: it ignores paths, cliffs and water. Finding a route needs a connection.',
      refresh: 'Update my position',
    },
    originGap: 'The route begins {{distance}} from your starting point.',
    destinationGap: {
      car: 'The road ends short of the place: {{distance}} left on foot, as the crow flies.',
      walk: 'The mapped path ends short of the place: {{distance}} left, as the crow flies.',
      water:
        'The route ends {{distance}} from the place, with water in between. You may need a boat, or a long way round.',
      closure: 'The route ends {{distance}} from the place: the way ahead is closed on this date.',
    },
    warnings: {
      demanding_path:
        'Includes a demanding mountain path (T3). It can be exposed, and needs a sure foot and hiking boots.',
      ferry: 'Includes a ferry. Check its timetable.',
      toll: 'Includes toll roads.',
      motorway: 'Includes a motorway.',
      tidal:
        'The sea covers part of the way at high tide. Check the tide times, and cross only at low tide.',
      closed_origin: 'Starts on a road or path that is closed on this date.',
      restricted: 'Part of the way is closed at certain times. Follow the signs.',
    },
    shortWarnings: {
      tidal: 'The sea covers this route at high tide',
      closed_origin: 'The start of this route is closed today',
    },
    errors: {
      title: 'No route',
      connection: 'Finding a route needs a connection. Check yours and try again.',
      no_route: {
        from: 'Our road map doesn’t cover your starting point. Change it, or use another app.',
        to: 'Our road map doesn’t reach this place. Another app may get you there.',
      },
      route_too_long: {
        walk: 'It’s too far to walk: over {{limit}}. Go by car, or start closer.',
        car: 'This place is over {{limit}} away. Start closer, or use another app.',
      },
      route_unconnected: {
        walk: 'No path we know links your starting point to this place. Try by car, or use another app.',
        car: 'No road we know links your starting point to this place. Try on foot, or use another app.',
      },
      route_closed: 'Every way we know to this place is closed on this date.',
      routing_busy: 'Lots of people are asking for routes. Try again in a moment.',
      routing_unavailable:
        'Directions are unavailable for now. Try again later, or use another app.',
    },
    mapApps: {
      action: 'Other app',
      title: 'Open in another app',
      apple: 'Apple Maps',
      google: 'Google Maps',
      waze: 'Waze',
      system: 'Another map app on this phone',
      failed: 'This app couldn’t be opened. Choose another one.',
    },
  },
  fr: {
    title: 'Itinéraire',
    toTrailhead: 'Itinéraire jusqu’au départ',
    mapLabel: 'Carte de l’itinéraire\u00A0: {{name}}',
    start: 'Démarrer',
    leaveToday: 'Partir aujourd’hui',
    otherDay: 'Itinéraire du {{day}}. Les routes fermées peuvent changer un autre jour.',
    parking: {
      option: 'Aller au parking, à {{distance}} de l’arrivée',
      destination: '{{name}} (parking)',
    },
    detour: 'Fait un détour\u00A0: le passage direct est fermé à cette date.',
    options: {
      title: 'Options d’itinéraire',
      toll: 'Éviter les péages',
      ferry: 'Éviter les ferries et les bacs',
      motorway: 'Éviter les autoroutes',
      hint: 'Vaut pour tous vos itinéraires et road trips. S’il n’y a pas d’autre chemin, l’itinéraire le signale.',
    },
    locating: 'Recherche de votre position…',
    calculating: 'Calcul de l’itinéraire…',
    steps: 'Étapes',
    gain: 'D+\u00A0{{elevation}}',
    mode: { label: 'Mode de déplacement', walk: 'À pied', car: 'En voiture' },
    origin: {
      title: 'Choisir le départ',
      hint: 'Touchez la carte pour le placer.',
      mapLabel: 'Carte pour choisir un point de départ',
      marker: 'Point de départ',
      position: 'Depuis votre position',
      picked: 'Depuis le point choisi',
      named: 'Départ\u00A0: {{name}}',
      change: 'Modifier',
      changeLabel: 'Modifier le point de départ',
      confirm: 'Partir d’ici',
      usePosition: 'Utiliser ma position',
      denied: 'La localisation est désactivée\u00A0: choisissez votre départ sur la carte.',
      unavailable: 'Votre position est introuvable. Choisissez votre départ sur la carte.',
    },
    demo: 'Itinéraire de démonstration\u00A0: ces routes sont fictives. Ne les suivez pas.',
    reused: {
      title: 'Itinéraire enregistré',
      reason: 'Faute de pouvoir en calculer un nouveau, voici un itinéraire déjà enregistré.',
      position: {
        onRoute: 'Vous y êtes, à {{remaining}} de l’arrivée.',
        nearRoute: 'Il passe à {{offset}}, puis il reste {{remaining}}.',
      },
      picked: {
        onRoute: 'Il fait {{remaining}} depuis le point de départ.',
        nearRoute: 'Il passe à {{offset}} du point de départ, puis il reste {{remaining}}.',
      },
      walk: 'Reprendre l’itinéraire à pied',
      car: 'Reprendre l’itinéraire en voiture',
    },
    straightLine: {
      title: '{{distance}} {{direction}} ({{bearing}}°)',
      message:
        'C’est à vol d’oiseau, pas un itinéraire\u00A0: sentiers, falaises et cours d’eau sont ignorés. Le calcul d’un itinéraire demande une connexion.',
      refresh: 'Actualiser ma position',
    },
    originGap: 'L’itinéraire commence à {{distance}} de votre point de départ.',
    destinationGap: {
      car: 'La route s’arrête avant le lieu\u00A0: il reste {{distance}} à pied, à vol d’oiseau.',
      walk: 'Le chemin connu s’arrête avant le lieu\u00A0: il reste {{distance}} à vol d’oiseau.',
      water:
        'L’itinéraire s’arrête à {{distance}} du lieu, qui est de l’autre côté de l’eau. Il faudra peut-être un bateau, ou un long détour.',
      closure:
        'L’itinéraire s’arrête à {{distance}} du lieu\u00A0: la suite est fermée à cette date.',
    },
    warnings: {
      demanding_path:
        'Emprunte un sentier de montagne exigeant (T3), parfois exposé. Pied sûr et chaussures de randonnée indispensables.',
      ferry: 'Comprend une traversée en bateau. Vérifiez les horaires.',
      toll: 'Comprend des péages.',
      motorway: 'Emprunte l’autoroute.',
      tidal:
        'La mer recouvre une partie du trajet à marée haute. Consultez les horaires, et ne passez qu’à marée basse.',
      closed_origin: 'Le départ est sur une voie fermée à cette date.',
      restricted: 'Une partie du trajet est fermée à certains moments. Suivez la signalisation.',
    },
    shortWarnings: {
      tidal: 'Passage submergé à marée haute',
      closed_origin: 'Le début du trajet est fermé aujourd’hui',
    },
    errors: {
      title: 'Pas d’itinéraire',
      connection:
        'Le calcul d’un itinéraire demande une connexion. Vérifiez la vôtre et réessayez.',
      no_route: {
        from: 'Notre carte routière ne couvre pas votre point de départ. Modifiez-le ou utilisez une autre appli.',
        to: 'Notre carte routière ne va pas jusqu’à ce lieu. Une autre appli pourra peut-être vous y mener.',
      },
      route_too_long: {
        walk: 'C’est trop loin à pied\u00A0: plus de {{limit}}. Prenez la voiture ou partez de plus près.',
        car: 'Ce lieu est à plus de {{limit}}. Partez de plus près ou utilisez une autre appli.',
      },
      route_unconnected: {
        walk: 'Aucun chemin connu ne relie votre départ à ce lieu. Essayez en voiture ou avec une autre appli.',
        car: 'Aucune route connue ne relie votre départ à ce lieu. Essayez à pied ou avec une autre appli.',
      },
      route_closed: 'Tous les accès connus à ce lieu sont fermés à cette date.',
      routing_busy: 'Les demandes d’itinéraire sont nombreuses. Réessayez dans un instant.',
      routing_unavailable:
        'Les itinéraires sont indisponibles pour le moment. Réessayez plus tard ou utilisez une autre appli.',
    },
    mapApps: {
      action: 'Autre appli',
      title: 'Ouvrir dans une autre appli',
      apple: 'Plans d’Apple',
      google: 'Google Maps',
      waze: 'Waze',
      system: 'Une autre appli de ce téléphone',
      failed: 'Impossible d’ouvrir cette appli. Choisissez-en une autre.',
    },
  },
});
