/** A phone holds every screen's code already. */
export function usePreloadedScreens(): void {}
