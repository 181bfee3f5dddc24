import { gzipSync } from 'node:zlib';

import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';

const getMidnight = (date: string) => getParisDayStart(date).toISOString();

/**
 * Formats a vigilance map of `date` and the next day. Each of `days` maps a zone's code to its
 * `[phenomenonId, level, startTime?, endTime?]` warnings.
 */
export function formatVigilanceMap(date: string, days, issuedAt = `${date}T04:00:00Z`) {
  const periods = days.map((warningsByZone, dayIndex) => {
    const start = dayIndex === 0 ? issuedAt : getMidnight(addDays(date, dayIndex));
    const end = getMidnight(addDays(date, dayIndex + 1));
    const domains = Object.entries(warningsByZone).map(([code, warnings]) => ({
      domain_id: code,
      max_color_id: Math.max(1, ...warnings.map(([, level]) => level)),
      phenomenon_items: warnings.map(([id, level, begin_time = start, end_time = end]) => ({
        phenomenon_id: String(id),
        phenomenon_max_color_id: level,
        timelaps_items: id === 4 ? [] : [{ begin_time, end_time, color_id: level }],
      })),
    }));
    return {
      begin_validity_time: start,
      end_validity_time: end,
      timelaps: { domain_ids: domains },
    };
  });
  return JSON.stringify({ product: { update_time: issuedAt, periods } });
}

/** Formats a bulletin issued on `date`, which applies until 18:00 on the next day. */
export function formatAvalancheBulletin(date: string, risk: string, time = '16:00:00') {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <BULLETINS_NEIGE_AVALANCHE ID="2" MASSIF="Aravis" DATEBULLETIN="${date}T16:00:00"
      DATEDIFFUSION="${date}T${time}" DATEVALIDITE="${addDays(date, 1)}T18:00:00">
      <CARTOUCHERISQUE><RISQUE ${risk}/></CARTOUCHERISQUE>
      <BSH><RISQUE RISQUE1="5" RISQUEMAXI="5"/></BSH>
    </BULLETINS_NEIGE_AVALANCHE>`;
}

/** Returns the publisher's files by URL path, for bulletins issued on `date`. */
export function createBulletinFiles(date: string) {
  const [year, month, day] = date.split('-');
  const avalanchePath = `/BULLETIN/BRA/${year}/${month}/${day}/xml/`;
  const formatName = (time: string) => `Les%20Aravis_${year}${month}${day}${time}.xml`;
  const times = { '040000': ['CDP_CARTE_EXTERNE.json'], '100000': ['CDP_TEXTES_VIGILANCE.json'] };
  return {
    '/vigilance/vigilance-hexagone-tree.json': JSON.stringify({
      [year]: { [month]: { [day]: { '020000': ['CDP_CARTE_EXTERNE.json'], ...times } } },
    }),
    [`/vigilance/metropole/${year}/${month}/${day}/040000/CDP_CARTE_EXTERNE.json`]:
      formatVigilanceMap(date, [{ 74: [[1, 2]] }]),
    [`/mdf_${year}.csv.gz`]: gzipSync(
      `date;num_dep;niveau_j1;niveau_j2;nom_dep\n${date}T14:50:00Z;74;2;1;Haute-Savoie\n`,
    ),
    [avalanchePath]: ['171500', '160000']
      .map((time) => `<a href="/elsewhere${avalanchePath}${formatName(time)}">Aravis</a>`)
      .join('\n'),
    [avalanchePath + formatName('171500')]: formatAvalancheBulletin(
      date,
      'RISQUE1="4"',
      '17:15:00',
    ),
  };
}
