export function useCompanionSync(): void {}
