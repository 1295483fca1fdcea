/** Thrown by a command for a rule that depends on other records. A form shows it on the field. */
export class FieldError extends Error {
  readonly fieldName: string;
  readonly userMessage: string;

  constructor(fieldName: string, userMessage: string) {
    super(`Invalid value for ${fieldName}: ${userMessage}`);
    this.name = 'FieldError';
    this.fieldName = fieldName;
    this.userMessage = userMessage;
  }
}
