/** Wikipedia gives page views for only some titles of a request, and continues with the others. */
const PAGEVIEW_TITLE_COUNT = 5;

/** TextExtracts ends a sentence at any full stop before a space, unless a capital precedes it. */
function cutExtract(extract, sentenceCount) {
  const sentences = extract?.split(/(?<=\P{Lu}\.) /u);
  return sentenceCount ? sentences?.slice(0, sentenceCount).join(' ') : extract;
}

export function createWikipediaApi(articles) {
  const getTitle = ({ url }) => decodeURIComponent(url.split('/wiki/')[1]).replaceAll('_', ' ');
  const articlesByTitle = new Map(articles.map((article) => [getTitle(article), article]));
  return (parameters) => {
    const titles = parameters.get('titles').split('|');
    const startIndex = Math.max(0, titles.indexOf(parameters.get('pvipcontinue')));
    const hasPageviews = parameters.get('prop').includes('pageviews');
    const hasExtracts = startIndex === 0 && parameters.get('prop').includes('extracts');
    const endIndex = hasPageviews ? startIndex + PAGEVIEW_TITLE_COUNT : 0;
    const pages = titles.map((title, index) => {
      const { extract, pageviewCount = null } = articlesByTitle.get(title);
      const pageviews = { '2026-06-01': pageviewCount, '2026-06-02': null };
      return {
        title,
        ...(hasExtracts && { extract: cutExtract(extract, parameters.get('exsentences')) }),
        ...(index >= startIndex && index < endIndex && { pageviews }),
      };
    });
    const nextTitle = hasPageviews && titles[endIndex];
    return {
      ...(nextTitle && { continue: { pvipcontinue: nextTitle, continue: '||extracts' } }),
      query: { pages },
    };
  };
}

export function createCommonsApi(photos, origin) {
  return (parameters) => {
    const pages = parameters
      .get('titles')
      .split('|')
      .map((title) => {
        const index = photos.findIndex(({ commonsFile }) => title === `File:${commonsFile}`);
        if (index < 0) return { title, missing: true };
        const imageInfo = {
          mime: 'image/jpeg',
          thumburl: `${origin}/thumb/${index}.jpg`,
          descriptionurl: `${origin}/wiki/${encodeURIComponent(title)}`,
          extmetadata: {
            Artist: { value: `<a href="/wiki/User:A">${photos[index].author}</a>` },
            LicenseShortName: { value: photos[index].license },
            ...photos[index].extmetadata,
          },
        };
        return { title, imageinfo: [imageInfo] };
      });
    return { query: { pages } };
  };
}
