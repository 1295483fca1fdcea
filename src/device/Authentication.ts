export interface Authentication {
  /** False if the phone has no passcode and no enrolled biometrics. */
  isDeviceSecured: () => Promise<boolean>;
  /** Prompts for biometrics or the passcode. Resolves to false on failure or cancellation. */
  authenticateUser: (promptMessage: string) => Promise<boolean>;
}
