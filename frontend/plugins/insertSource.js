const { CodeGenerator } = require('expo/config-plugins');

/**
 * Returns a mod that inserts each `source` after the first line that matches its `anchor`. A later
 * prebuild replaces the block with the same `tag`, and a missing anchor throws.
 */
module.exports = function insertSource(...blocks) {
  return (modConfig) => {
    for (const { tag, anchor, source, comment = '//' } of blocks) {
      modConfig.modResults.contents = CodeGenerator.mergeContents({
        tag,
        anchor,
        src: modConfig.modResults.contents,
        newSrc: source,
        offset: 1,
        comment,
      }).contents;
    }
    return modConfig;
  };
};
