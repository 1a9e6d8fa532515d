/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-twofold';

export const DEFAULT_APP_PORT = 8081;

/** All ports follow `appPort`, so the app finds the emulators from the address that served it. */
export function getPorts(appPort: number) {
  return {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    firestoreWebsocket: appPort + 3,
    functions: appPort + 4,
    tasks: appPort + 5,
    eventarc: appPort + 6,
    hub: appPort + 7,
    logging: appPort + 8,
    smtp: appPort + 9,
    inbox: appPort + 10,
  };
}
