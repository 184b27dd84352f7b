/** Why the server cannot start, as one line for whoever runs it. */
export class StartupError extends Error {}
