import type { BulletinKind, Rating } from '@vadrouille/domain/bulletins/bulletin';

export interface BulletinsTable {
  kind: BulletinKind;
  /** The code of a department or of a massif. */
  zoneCode: string;
  zoneName: string;
  issuedAt: Date;
  startsAt: Date;
  /** With `kind` and `zoneCode`, it identifies the bulletin that an amendment replaces. */
  endsAt: Date;
  /** Empty when the publisher gives no level. */
  ratings: Rating[];
  isDemo: boolean;
}

export interface BulletinZonesTable {
  kind: 'department' | 'massif';
  code: string;
  name: string;
  /** A `geometry` in WGS 84. */
  area: string;
}

declare module '../../infrastructure/database/tables' {
  interface Tables {
    bulletins: BulletinsTable;
    bulletinZones: BulletinZonesTable;
  }
}
