export type SecureStore = object;
