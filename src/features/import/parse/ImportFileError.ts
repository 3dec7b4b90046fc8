/** A file that is refused as a whole. `title` and `explanation` are shown to the reader. */
export class ImportFileError extends Error {
  constructor(
    readonly explanation: string,
    readonly title = 'Unrecognised file format',
  ) {
    super(`${title}. ${explanation}`);
  }
}
