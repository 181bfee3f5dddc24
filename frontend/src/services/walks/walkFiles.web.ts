// A browser has no backup, so all of its files share one store.
export {
  deleteTextFile as deleteWalkFile,
  readTextFile as readWalkFile,
  writeTextFile as writeWalkFile,
} from '../files/textFiles';
