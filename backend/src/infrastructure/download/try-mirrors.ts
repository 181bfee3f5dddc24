import { OperatorError } from '../operator-error';

/** Runs `download` on each of `urls` until one succeeds. Throws the failures of all otherwise. */
export async function tryMirrors<Result>(
  urls: readonly string[],
  download: (url: string) => Promise<Result>,
): Promise<Result> {
  const messages: string[] = [];
  for (const [index, url] of urls.entries()) {
    try {
      return await download(url);
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      messages.push(error.message);
      // The last error keeps its class, which determines whether the download can resume.
      if (index === urls.length - 1) throw Object.assign(error, { message: messages.join('; ') });
    }
  }
  throw new Error('urls must not be empty');
}
