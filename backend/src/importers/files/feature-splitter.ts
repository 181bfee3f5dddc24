const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, CLOSE_BRACE, OPEN_BRACKET, CLOSE_BRACKET] =
  Buffer.from('"\\,{}[]');

/** The nesting depth of the items of `features`: inside the root object and the array. */
const FEATURE_DEPTH = 2;
const FEATURES_START = /"features"\s*:\s*\[$/;

export interface FeatureSplitter {
  write(chunk: string): void;
  /** Returns the document with an empty `features` array, or null when it ends inside a value. */
  end(): string | null;
}

/**
 * Cuts the items of a JSON document's `features` array out of a text stream. It validates nothing:
 * each piece goes to `JSON.parse`, which is several times faster than a streaming parser.
 */
export function createFeatureSplitter(onFeatureText: (text: string) => void): FeatureSplitter {
  let rootText = '';
  let pendingText = '';
  let featureCount = 0;
  let depth = 0;
  let isInFeatures = false;
  let isInString = false;
  let isEscaped = false;

  function write(chunk: string): void {
    let start = 0;
    for (let index = 0; index < chunk.length; index++) {
      const code = chunk.charCodeAt(index);
      if (isInString) {
        isInString = isEscaped || code !== QUOTE;
        isEscaped = !isEscaped && code === BACKSLASH;
        continue;
      }
      if (isInFeatures && depth === FEATURE_DEPTH && (code === COMMA || code === CLOSE_BRACKET)) {
        const text = pendingText + chunk.slice(start, index);
        isInFeatures = code === COMMA;
        if (isInFeatures || featureCount > 0 || text.trim()) onFeatureText(text);
        featureCount++;
        pendingText = '';
        start = isInFeatures ? index + 1 : index;
      }
      if (code === QUOTE) isInString = true;
      else if (code === OPEN_BRACE || code === OPEN_BRACKET) depth++;
      else if (code === CLOSE_BRACE || code === CLOSE_BRACKET) depth--;

      if (code === OPEN_BRACKET && depth === FEATURE_DEPTH && !isInFeatures) {
        const text = pendingText + chunk.slice(start, index + 1);
        isInFeatures = FEATURES_START.test(text);
        rootText += text;
        pendingText = '';
        start = index + 1;
      }
    }
    pendingText += chunk.slice(start);
  }

  return { write, end: () => (depth > 0 ? null : rootText + pendingText) };
}
