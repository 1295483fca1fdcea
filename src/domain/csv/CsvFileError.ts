/** Thrown for a file of which no row can be imported. */
export class CsvFileError extends Error {
  readonly userMessage: string;

  constructor(userMessage: string) {
    super(`Invalid CSV file: ${userMessage}`);
    this.name = 'CsvFileError';
    this.userMessage = userMessage;
  }
}
